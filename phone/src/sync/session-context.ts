import type { Activation } from '../storage/device-storage';
import type { StoreData } from '../storage/store-data';
import type { ResolvedDependencies } from './dependencies';
import type { Network } from './network';
import type { StatePublisher } from './state-publisher';

/** What the parts of one session share. A session ends when the engine stops or is locked. */
export type SessionContext = ResolvedDependencies &
  Activation & { network: Network; publisher: StatePublisher };

export function getInstallerId({ properties }: StoreData): string {
  if (!properties.profile) throw new Error('The store has no device profile');
  return properties.profile.installerId;
}
