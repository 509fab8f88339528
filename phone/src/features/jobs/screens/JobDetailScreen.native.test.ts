import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AppState,
  BackHandler,
  Keyboard,
  Linking,
  Platform,
  RefreshControl,
  ScrollView,
  TextInput,
} from 'react-native';
import { pressButton, startOnJob } from '../../../../../test/native/app-harness';
import { getMapsUrl } from '../links';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

let app;

async function typeFollowUpNote() {
  await pressButton('Follow-up appointment');
  const input = await screen.findByLabelText('Note (optional)');
  await act(async () => fireEvent.changeText(input, 'Pane arrives on Monday'));
  return input;
}

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  app = await startOnJob();
});

describe('links', () => {
  test('the address opens in the maps app of the platform', async () => {
    await pressButton('Open in maps');

    expect(Linking.openURL).toHaveBeenLastCalledWith(getMapsUrl(app.job, Platform.OS));
  });

  test('the call button opens the dialler', async () => {
    await pressButton(`Call ${app.job.contactName}`);

    expect(Linking.openURL).toHaveBeenLastCalledWith(`tel:${app.job.contactPhone}`);
  });

  test('a missing maps app is reported', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(false);

    await pressButton('Open in maps');

    expect(await screen.findByText('No app on this phone can open this.')).toBeOnTheScreen();
  });
});

describe('a sheet with typed text', () => {
  test('scrolls to the focused input when the keyboard shrinks it', async () => {
    const input = await typeFollowUpNote();
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, 700, 300, 100),
    });

    fireEvent(input, 'layout', { nativeEvent: { layout: { height: 400 } } });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 440 });
  });

  test('hides the keyboard when it asks whether to discard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await typeFollowUpNote();
    await pressButton('Close');

    fireEvent(screen.getByText('Discard your entries?'), 'show');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('hides the screen behind it from screen readers', async () => {
    await typeFollowUpNote();

    expect(screen.queryByRole('button', { name: 'Open in maps' })).toBeNull();
  });

  testOnAndroid('asks before the hardware back button closes it', async () => {
    await typeFollowUpNote();
    const [, handleBackPress] = addBackListener.mock.lastCall;

    await act(async () => expect(handleBackPress()).toBe(true));

    expect(screen.getByText('Discard your entries?')).toBeOnTheScreen();
  });
});

describe('a sync starts', () => {
  test('on pull to refresh', async () => {
    await pressButton('Back');
    app.backend.checkDevice.mockClear();

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(app.backend.checkDevice).toHaveBeenCalled();
  });

  test('when the app returns to the foreground', async () => {
    const listeners = jest.mocked(AppState.addEventListener).mock.calls.map((call) => call[1]);
    app.backend.checkDevice.mockClear();

    await act(async () => listeners.forEach((listener) => listener('active')));

    expect(app.backend.checkDevice).toHaveBeenCalled();
  });
});
