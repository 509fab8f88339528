import { isDeepStrictEqual } from 'node:util';
import { hasRealConflict, matchesJobThroughout } from './conflicts';
import type { DayOutcome, ActionLogEntry, ServerRecord, Violation } from './types';

function createViolation(type: Violation['type'], problem: string, subject: object): Violation {
  return { type, message: `${problem}: ${JSON.stringify(subject)}` };
}

function findCopies({ server }: DayOutcome, entry: ActionLogEntry) {
  return server.records.filter((item) => item.fingerprint === entry.fingerprint);
}

function hasExpectedFields({ record }: ServerRecord, { expected }: ActionLogEntry) {
  return Object.entries(expected).every(([field, value]) =>
    isDeepStrictEqual(record[field], value),
  );
}

/** The entries that the same device made earlier for the same job. */
function listPredecessors({ actionLog }: DayOutcome, entry: ActionLogEntry) {
  const { jobId, deviceId } = entry.expected;
  return actionLog
    .slice(0, actionLog.indexOf(entry))
    .filter(({ expected }) => expected.jobId === jobId && expected.deviceId === deviceId);
}

function judgeEntry(outcome: DayOutcome, entry: ActionLogEntry): Violation | null {
  const [item, ...extraCopies] = findCopies(outcome, entry);
  if (!item) {
    const isLocked = outcome.lockedDeviceIds.includes(entry.expected.deviceId);
    if (isLocked || !entry.isAcknowledged) return null;
    return createViolation('lost', 'Not on the server', entry);
  }
  if (extraCopies.length > 0) return createViolation('duplicated', 'Stored again', entry);
  if (!hasExpectedFields(item, entry)) return createViolation('lost', 'Altered', { entry, item });

  const predecessorTimes = listPredecessors(outcome, entry)
    .flatMap((predecessor) => findCopies(outcome, predecessor))
    .map((predecessor) => predecessor.committedAt);
  if (predecessorTimes.some((time) => time > item.committedAt)) {
    return createViolation('misordered', 'Stored before an earlier item of its job', item);
  }

  const interval = { start: Math.max(entry.enteredAt, ...predecessorTimes), end: item.committedAt };
  if (item.record.syncState === 'rejected' && !hasRealConflict(outcome, item.record, interval)) {
    return createViolation('wronglyRejected', 'Rejected without a conflict', item);
  }
  return null;
}

function judgeRecord({ actionLog, server }: DayOutcome, item: ServerRecord): Violation | null {
  if (!actionLog.some((entry) => entry.fingerprint === item.fingerprint)) {
    return createViolation('duplicated', 'Matches nothing that the installer did', item);
  }
  const isAppliedStep = item.kind === 'feedback' && item.record.syncState === 'sent';
  const commitInstant = { start: item.committedAt, end: item.committedAt };
  if (isAppliedStep && !matchesJobThroughout(server, item.record, commitInstant)) {
    return createViolation('misordered', 'Applied to another status or visit', item);
  }
  return null;
}

export function judgeDay(outcome: DayOutcome): Violation[] {
  return [
    ...outcome.actionLog.flatMap((entry) => judgeEntry(outcome, entry) ?? []),
    ...outcome.server.records.flatMap((item) => judgeRecord(outcome, item) ?? []),
    ...outcome.disagreements.map((message): Violation => ({ type: 'stuck', message })),
  ];
}
