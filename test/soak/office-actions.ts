import { parseRefusal } from '@glazeday/domain/api/errors';
import { addDays } from '@glazeday/domain/calendar';
import { prioritySchema } from '@glazeday/domain/job';
import { STARTER_RULES } from '@glazeday/domain/starter-rules';
import { buildJob } from '../support/builders';
import { readDocument } from '../support/emulators';
import type { Day } from './play-day';
import type { SoakPhone } from './soak-phone';

export async function createJob({ office, random, date, installerIds, jobIds }: Day) {
  const priority = random.pickValue(prioritySchema.options);
  const job = buildJob({ installerId: installerIds[0], date, priority });
  await office.runCommand('createJob', { jobId: job.id, fields: job });
  jobIds.push(job.id);
}

/** A step that arrives between the read and the command makes the server refuse the change. */
async function changeRandomJob(day: Day, faultName: string, command, buildInput) {
  const job = await readDocument('jobs', day.random.pickValue(day.jobIds));
  const expectations = { expectedVersion: job.version, expectedStatus: job.status };
  try {
    await day.office.runCommand(command, { jobId: job.id, ...expectations, ...buildInput(job) });
  } catch (error) {
    if (parseRefusal(error)?.reason === 'status_conflict') return;
    throw error;
  }
  day.countFault(faultName);
  if (day.random.drawBoolean(0.5)) day.phones.forEach((phone) => phone.sendPush());
}

export function editJob(day: Day) {
  return changeRandomJob(day, 'office_edit', 'updateJob', (job) => ({
    fields: { ...job, slotEnd: '11:00', notes: `Edit ${job.version}` },
  }));
}

export function moveJob(day: Day) {
  const dates = [0, 1, 7].map((dayCount) => addDays(day.date, dayCount));
  return changeRandomJob(day, 'office_move', 'updateJob', (job) => ({
    fields: { ...job, date: day.random.pickValue(dates.filter((date) => date !== job.date)) },
  }));
}

export function reassignJob(day: Day) {
  return changeRandomJob(day, 'office_reassign', 'updateJob', (job) => ({
    fields: { ...job, installerId: day.installerIds.find((id) => id !== job.installerId) },
  }));
}

export function setJobStatus(day: Day) {
  const statuses = ['cancelled', 'scheduled', 'on_site'];
  return changeRandomJob(day, 'office_status', 'setJobStatus', (job) => ({
    status: day.random.pickValue(statuses.filter((status) => status !== job.status)),
    reason: 'The customer called',
  }));
}

/** Saves the starter rules with about a third of them altered or removed. */
export async function changeRules({ office, random, countFault }: Day) {
  const rules = STARTER_RULES.flatMap((rule) =>
    random.pickWeighted([
      [8, [rule]],
      [1, []],
      [1, [{ ...rule, requiresNote: true }]],
      [1, [{ ...rule, requiresPhoto: !rule.requiresPhoto }]],
      [1, [{ ...rule, toStatus: 'on_site' }]],
    ]),
  );
  await office.saveRules(rules);
  countFault('office_rules');
}

export async function lockDevice(day: Day, phone: SoakPhone) {
  const deviceId = phone.getDeviceId();
  if (day.lockedDeviceIds.includes(deviceId)) return;
  day.lockedDeviceIds.push(deviceId);
  await day.office.runCommand('lockDevice', { deviceId });
  day.countFault('office_lock');
}
