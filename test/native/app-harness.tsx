import { timeoutManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { startNativeApp } from '../../phone/src/root/start-native-app';
import { createSyncEngine } from '../../phone/src/sync/create-sync-engine';
import { buildJob } from '../support/builders';
import { createBackendStandIn } from './backend-stand-in';

// Records each engine that the app creates, so that a test can inspect and stop it.
jest.mock('../../phone/src/sync/create-sync-engine', () => {
  const actualModule = jest.requireActual('../../phone/src/sync/create-sync-engine');
  return { createSyncEngine: jest.fn(actualModule.createSyncEngine) };
});

jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: jest.fn(),
  watchEvents: { addListener: jest.fn(() => () => {}) },
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

// The query cache's garbage collection timers would keep Jest running for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

configure({ asyncUtilTimeout: 30_000 });

export function getEngine() {
  return jest.mocked(createSyncEngine).mock.results.at(-1).value;
}

/** Renders the root component that was registered last, as the native host does. */
export function renderRegisteredRoot() {
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function stopApp() {
  await act(() => getEngine().stop());
}

/** Starts the whole app on its native adapters, activated and showing the detail of one job. */
export async function startOnJob() {
  const job = buildJob({ status: 'on_site' });
  const backend = createBackendStandIn(job);
  startNativeApp({ backend });
  await getEngine().start();
  await getEngine().activate({ code: 'ABCDEFGH', deviceName: 'Van phone' });
  await getEngine().syncNow();
  renderRegisteredRoot();
  await pressButton(new RegExp(job.street));

  async function restartApp() {
    screen.unmount();
    await stopApp();
    startNativeApp({ backend });
    renderRegisteredRoot();
  }
  return { job, backend, restartApp };
}

beforeEach(() => {
  // The engine updates the screens on its own schedule, which `act` cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(stopApp);
