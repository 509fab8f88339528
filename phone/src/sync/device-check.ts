import {
  MAX_JOB_IDS_PER_CHECK,
  type DeviceCheckRequest,
  type DeviceCheckResponse,
} from '@glazeday/domain/api/device';
import { BackendError } from '../backend/backend';
import { updateRow, type StoreData, type StoredRecord } from '../storage/store-data';
import { isPending, selectRecords } from './selectors';
import type { SessionContext } from './session-context';

export type DeviceStatus = Extract<DeviceCheckResponse, { state: 'active' }>;

/** Rejects, after the wipe, if the device is locked. */
export type SendDeviceCheck = (options: { needsCustomToken: boolean }) => Promise<DeviceStatus>;

interface DeviceCheckOptions {
  getPushToken: () => string | null;
  onLocked: () => Promise<void>;
}

export function selectUndeliveredEmergencies(data: StoreData): DeviceCheckRequest['receivedJobs'] {
  return [...data.jobs.values()]
    .filter(
      ({ job, isInSchedule }) => isInSchedule && job.priority === 'emergency' && !job.deliveredAt,
    )
    .map(({ job }) => ({ jobId: job.id, version: job.version }))
    .slice(0, MAX_JOB_IDS_PER_CHECK);
}

export function selectRecordsNeedingJobUpdate(data: StoreData): StoredRecord[] {
  return selectRecords(data, (item) => item.needsJobUpdate).slice(0, MAX_JOB_IDS_PER_CHECK);
}

export function createDeviceCheck(
  { backend, network, store, credentials, clock, reportError }: SessionContext,
  { getPushToken, onLocked }: DeviceCheckOptions,
): SendDeviceCheck {
  let registeredPushToken: string | null = null;

  function storeStatus(status: DeviceStatus, reportedItems: StoredRecord[]): Promise<void> {
    const clockOffsetMs = Date.parse(status.serverTime) - clock.now();
    return store.update((draft) => {
      draft.properties.clockOffsetMs = clockOffsetMs;
      if (status.profile) draft.properties.profile = status.profile;
      for (const { record } of reportedItems) {
        updateRow(draft.records, record.id, { needsJobUpdate: false });
      }
    });
  }

  return async function sendDeviceCheck({ needsCustomToken }) {
    const data = store.getData();
    const reportedItems = selectRecordsNeedingJobUpdate(data);
    const pushToken = getPushToken();
    const request: DeviceCheckRequest = {
      ...credentials,
      needsCustomToken,
      knownRevision: data.properties.knownRevision,
      unsentCount: selectRecords(data, isPending).length,
      pushToken: pushToken === registeredPushToken ? null : pushToken,
      changedJobIds: [...new Set(reportedItems.map(({ record }) => record.jobId))],
      receivedJobs: selectUndeliveredEmergencies(data),
    };

    const response = await network.runRequest(() => backend.checkDevice(request));
    if (response.state === 'locked') {
      await onLocked();
      throw new BackendError('sign_in', `Device ${credentials.deviceId} is locked`);
    }

    if (request.pushToken) registeredPushToken = request.pushToken;
    // A full disk must not prevent the sign-in that the queue needs.
    await storeStatus(response, reportedItems).catch(reportError);
    return response;
  };
}
