import { COMPANY_SETTINGS_PATH } from '@glazeday/domain/collections';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { subscribeToConnection } from '../services/firestore';
import { createLiveQueryOptions } from '../services/live-queries';
import { queryKeys } from './query-keys';

function subscribeToNetwork(onChange: () => void) {
  return onlineManager.subscribe(onChange);
}

/** The browser detects a lost link immediately; only Firestore detects an unreachable server. */
export function useIsConnected(): boolean {
  const isBrowserOnline = useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
  const { data: isFirestoreConnected = true } = useQuery(
    createLiveQueryOptions<boolean>(queryKeys.connection, (observer) =>
      subscribeToConnection(COMPANY_SETTINGS_PATH, observer),
    ),
  );
  return isBrowserOnline && isFirestoreConnected;
}
