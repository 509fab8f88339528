import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';
import { startWatchBridge } from '../features/watch/watch-bridge';
import { applyDeviceLocale, initializeI18n } from '../i18n/i18n';
import type { WatchLink } from '../platform/ports';
import { createQueryClient } from '../queries/query-client';
import { createSyncEngine } from '../sync/create-sync-engine';
import type { EngineDependencies } from '../sync/dependencies';
import type { SyncEngine } from '../sync/engine-types';
import type { UiPorts } from './app-context';
import { PhoneRoot } from './PhoneRoot';

export interface PhonePorts {
  engine: EngineDependencies;
  ui: UiPorts;
  watchLink: WatchLink | null;
}

function forwardAppState(engine: SyncEngine): void {
  engine.setForeground(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => {
    // iOS reports `inactive` for a system overlay, while the app is still visible.
    if (state === 'inactive') return;
    engine.setForeground(state === 'active');
    if (state === 'active') applyDeviceLocale();
  });
}

function forwardNetworkState(engine: SyncEngine): void {
  // By default NetInfo polls a third-party host. The engine's own requests test the uplink.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null) engine.setNetworkAvailable(isConnected);
  });
}

/** The engine lives outside React, because the watch and the background task need no screen. */
export function startPhoneApp(ports: PhonePorts): SyncEngine {
  void SplashScreen.preventAutoHideAsync();
  initializeI18n();

  const engine = createSyncEngine(ports.engine);
  const services = { engine, ports: ports.ui };
  const queryClient = createQueryClient(engine.state);
  forwardAppState(engine);
  forwardNetworkState(engine);
  if (ports.watchLink) startWatchBridge(engine, ports.watchLink, ports.ui.reportError);
  void engine.start();

  registerRootComponent(() => <PhoneRoot services={services} queryClient={queryClient} />);
  return engine;
}
