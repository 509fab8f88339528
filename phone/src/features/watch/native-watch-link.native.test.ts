import { DeviceEventEmitter, Platform } from 'react-native';

// Only the native module is replaced, so the library's own JavaScript runs.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  replyToMessageWithId: jest.fn(),
  updateApplicationContext: jest.fn(),
};

function loadLink() {
  const { NativeModules } = jest.requireActual('react-native');
  if (Platform.OS === 'ios') NativeModules.WatchConnectivity = nativeModule;
  return jest.requireActual('./native-watch-link').createNativeWatchLink();
}

if (Platform.OS === 'android') {
  test('Android has no watch link and needs no native module', () => {
    expect(loadLink()).toBeNull();
  });
} else {
  let link;
  let unsubscribe;

  beforeEach(() => {
    jest.useFakeTimers();
    Object.values(nativeModule).forEach((method) => method.mockReset());
    link = loadLink();
    unsubscribe = link.onRequest(async (json) => `reply to ${json}`);
  });

  afterEach(() => {
    unsubscribe();
    jest.useRealTimers();
  });

  test('listens for messages first, so that a buffered tap is not dropped', () => {
    expect(nativeModule.addListener).toHaveBeenNthCalledWith(1, 'WatchReceiveMessage');
  });

  test('replies through the reply handler of the message', async () => {
    DeviceEventEmitter.emit('WatchReceiveMessage', { id: 'handler-1', json: 'request' });
    await jest.runAllTimersAsync();

    expect(nativeModule.replyToMessageWithId).toHaveBeenCalledWith('handler-1', {
      json: 'reply to request',
    });
  });

  test('repeats a snapshot that was published before the session was active', () => {
    link.publishSnapshot('day');
    DeviceEventEmitter.emit('WatchApplicationContextError', {});
    jest.runAllTimers();

    expect(nativeModule.updateApplicationContext).toHaveBeenNthCalledWith(2, { json: 'day' });
  });

  test('stops repeating a snapshot on a phone that has no watch', () => {
    nativeModule.updateApplicationContext.mockImplementation(() =>
      DeviceEventEmitter.emit('WatchApplicationContextError', {}),
    );

    link.publishSnapshot('day');
    jest.runAllTimers();

    expect(nativeModule.updateApplicationContext).toHaveBeenCalledTimes(4);
  });

  test('sends the snapshot when the watch app is installed', () => {
    link.publishSnapshot('day');
    DeviceEventEmitter.emit('WatchInstallStatusChanged', { installed: true });

    expect(nativeModule.updateApplicationContext).toHaveBeenNthCalledWith(2, { json: 'day' });
  });
}
