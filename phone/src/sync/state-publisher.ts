import { getCompanyDate } from '@glazeday/domain/calendar';
import { DEFAULT_COMPANY_SETTINGS } from '@glazeday/domain/company-settings';
import type { StoreApi } from 'zustand/vanilla';
import type { LocalStore } from '../storage/local-store';
import type { StoreProperties } from '../storage/store-data';
import type { TableChange } from '../storage/tables';
import type { CancelTimer, Clock } from './dependencies';
import type { EngineState, SessionPhase } from './engine-types';
import { isPending, selectRecords } from './selectors';
import { estimateServerTime } from './server-time';

const MINUTE_MS = 60_000;
const QUERIED_PROPERTIES: string[] = [
  'rules',
  'pendingCapture',
] satisfies (keyof StoreProperties)[];

/** Keeps the engine's state equal to a session's store and clock. */
export interface StatePublisher {
  incrementDataVersion: () => void;
  setOffline: (isOffline: boolean) => void;
  /** Recomputes `today`, whose timer does not run while the app is suspended. */
  refreshDate: () => void;
  stop: () => void;
}

export function createInactiveState(
  phase: SessionPhase,
  clock: Clock,
  dataVersion: number,
): EngineState {
  return {
    phase,
    profile: null,
    settings: DEFAULT_COMPANY_SETTINGS,
    today: getCompanyDate(clock.now(), DEFAULT_COMPANY_SETTINGS.timeZone),
    hasPulled: false,
    hasPulledToday: false,
    isOffline: false,
    pendingCount: 0,
    lastSyncedAt: null,
    dataVersion,
  };
}

function affectsQueries({ table, writtenRows }: TableChange): boolean {
  return table !== 'properties' || writtenRows.some(([id]) => QUERIED_PROPERTIES.includes(id));
}

export function startStatePublisher(
  state: StoreApi<EngineState>,
  store: LocalStore,
  clock: Clock,
): StatePublisher {
  let cancelDateTimer: CancelTimer | undefined;
  let isStopped = false;

  function publishState(hasDataChanged: boolean): void {
    const data = store.getData();
    const { profile, settings, lastSyncedAt, lastPulledDate } = data.properties;
    const today = getCompanyDate(estimateServerTime(clock, data), settings.timeZone);
    state.setState((previous) => ({
      profile,
      settings,
      today,
      lastSyncedAt,
      hasPulled: lastSyncedAt !== null,
      hasPulledToday: lastPulledDate !== null && today <= lastPulledDate,
      pendingCount: selectRecords(data, isPending).length,
      dataVersion: previous.dataVersion + (hasDataChanged || today !== previous.today ? 1 : 0),
    }));
  }

  /** Midnight falls on a full minute in every time zone, so this also covers clock changes. */
  function refreshDate(): void {
    cancelDateTimer?.();
    const delayMs = MINUTE_MS - (estimateServerTime(clock, store.getData()) % MINUTE_MS);
    cancelDateTimer = clock.setTimer(refreshDate, delayMs);
    publishState(false);
  }

  const unsubscribe = store.subscribe((changes) => publishState(changes.some(affectsQueries)));
  refreshDate();

  return {
    refreshDate,
    incrementDataVersion() {
      state.setState(({ dataVersion }) => ({ dataVersion: dataVersion + 1 }));
    },
    setOffline(isOffline) {
      if (!isStopped && isOffline !== state.getState().isOffline) state.setState({ isOffline });
    },
    stop() {
      isStopped = true;
      unsubscribe();
      cancelDateTimer?.();
    },
  };
}
