import type { Job } from '@glazeday/domain/job';
import { signInDispatcher } from '../../../dev/environment/dispatcher';
import { TEST_PORTS } from '../../../dev/environment/test-ports';
import { readCollection } from '../../support/emulators';
import { expect } from './fixtures';

/** Calls the function that the console calls, as a signed-in dispatcher. */
export async function runOfficeCommand(command, input) {
  const dispatcher = await signInDispatcher(TEST_PORTS);
  return dispatcher.runCommand(command, input);
}

export function editJob(job: Job, changes: Partial<Job>) {
  return runOfficeCommand('updateJob', {
    jobId: job.id,
    expectedVersion: job.version,
    expectedStatus: job.status,
    fields: { ...job, ...changes },
  });
}

export function cancelJob(job: Job) {
  return runOfficeCommand('setJobStatus', {
    jobId: job.id,
    expectedStatus: job.status,
    status: 'cancelled',
    reason: 'The customer withdrew the order',
  });
}

/** Locks the only device, after its push token has reached the server. */
export async function lockPhone() {
  await expect
    .poll(() => readCollection('devices'))
    .toMatchObject([{ pushToken: expect.any(String) }]);
  const [device] = await readCollection('devices');
  await runOfficeCommand('lockDevice', { deviceId: device.id });
}
