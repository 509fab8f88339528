import type { Job } from '@glazeday/domain/job';
import { getScheduleWindow } from '@glazeday/domain/schedule-window';
import pLimit from 'p-limit';
import { updateRow, type StoreData } from '../storage/store-data';
import type { Authenticator } from './authenticator';
import type { DeviceStatus } from './device-check';
import { mergeSchedule } from './merge-schedule';
import { storeServerRecord } from './queue';
import { getInstallerId, type SessionContext } from './session-context';

/** Each job takes three requests, which share the phone's few connections with the queue. */
const MAX_CONCURRENT_RECORD_PULLS = 4;

function selectJobsWithOutdatedRecords(data: StoreData): Job[] {
  return [...data.jobs.values()]
    .filter(
      ({ job, isInSchedule, recordsUpdatedAt }) =>
        isInSchedule && recordsUpdatedAt !== job.updatedAt,
    )
    .map(({ job }) => job);
}

export function needsPull(data: StoreData, { revision }: DeviceStatus): boolean {
  return (
    revision !== data.properties.knownRevision || selectJobsWithOutdatedRecords(data).length > 0
  );
}

export function createPuller({ store }: SessionContext, authenticator: Authenticator) {
  const runExclusively = pLimit(1);
  const limitRecordPulls = pLimit(MAX_CONCURRENT_RECORD_PULLS);
  let queuedPull: Promise<void> | null = null;
  let latestStatus: DeviceStatus;

  async function pullSchedule({ today, revision }: DeviceStatus): Promise<{ isComplete: boolean }> {
    const data = store.getData();
    const scheduleWindow = getScheduleWindow(today);
    const query = { ...scheduleWindow, installerId: getInstallerId(data) };
    const schedule = await authenticator.runRequest((client) => client.fetchSchedule(query));
    return store.update((draft) =>
      mergeSchedule(draft, { ...schedule, scheduleWindow, revision, jobsBeforePull: data.jobs }),
    );
  }

  async function pullRecords(job: Job): Promise<void> {
    const items = await authenticator.runRequest((client) => client.fetchRecords(job.id));
    await store.update((draft) => {
      if (!draft.jobs.has(job.id)) return;
      for (const item of items) storeServerRecord(draft, item);
      updateRow(draft.jobs, job.id, { recordsUpdatedAt: job.updatedAt });
    });
  }

  /** Stores the jobs before it requests their records, so that a change shows one round trip sooner. */
  async function runPull(): Promise<void> {
    queuedPull = null;
    const { isComplete } = await pullSchedule(latestStatus);
    if (!isComplete) await pullSchedule(latestStatus);
    await limitRecordPulls.map(selectJobsWithOutdatedRecords(store.getData()), pullRecords);
  }

  /** Resolves after a pull that started after this call. Waiting callers share one pull. */
  return function pullChanges(status: DeviceStatus): Promise<void> {
    latestStatus = status;
    queuedPull ??= runExclusively(runPull);
    return queuedPull;
  };
}
