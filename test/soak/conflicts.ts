import { isDeepStrictEqual } from 'node:util';
import type { Feedback } from '@glazeday/domain/feedback';
import type { DayOutcome, RuleVersion, ServerState } from './types';

// Shares no logic with the engine or the domain's step rules, so it cannot repeat their mistakes.

interface Interval {
  start: number;
  end: number;
}

function listSteps({ records }: ServerState, jobId: string) {
  return records.filter((item) => item.kind === 'feedback' && item.record.jobId === jobId);
}

/** The office changes that set the job's status or start a new visit. */
function listOfficeEvents({ officeChanges }: ServerState, jobId: string) {
  return officeChanges
    .filter((officeChange) => officeChange.jobId === jobId)
    .flatMap(({ changes, committedAt }) => {
      const isRebooked = changes.some(({ field }) => field === 'date' || field === 'installerId');
      const status = isRebooked ? 'scheduled' : changes.find(({ field }) => field === 'status')?.to;
      return status ? [{ status, isNewVisit: status === 'scheduled', committedAt }] : [];
    });
}

/** Replays the job's history, and returns each state that it had during `interval`. */
function listJobStates(server: ServerState, jobId: string, interval: Interval) {
  const stepEvents = listSteps(server, jobId)
    .filter(({ record }) => record.syncState === 'sent')
    .map(({ record, committedAt }) => ({
      status: record.toStatus,
      isNewVisit: false,
      committedAt,
    }));
  const events = [...listOfficeEvents(server, jobId), ...stepEvents]
    .filter((event) => event.committedAt < interval.end)
    .sort((left, right) => left.committedAt - right.committedAt);

  let states = [{ status: 'scheduled', visit: 1 }];
  for (const { status, isNewVisit, committedAt } of events) {
    const state = { status, visit: states.at(-1).visit + (isNewVisit ? 1 : 0) };
    states = committedAt <= interval.start ? [state] : [...states, state];
  }
  return states;
}

export function matchesJobThroughout(server: ServerState, step: Feedback, interval: Interval) {
  return listJobStates(server, step.jobId, interval).every(
    ({ status, visit }) => status === step.fromStatus && visit === step.visit,
  );
}

/** Holds undefined for a version that did not allow the step. */
function listStepRules(versions: RuleVersion[], { fromStatus, step }: Feedback) {
  return versions.map(({ rules }) =>
    rules.find((rule) => rule.fromStatus === fromStatus && rule.step === step),
  );
}

function hasRuleChanged(versions: RuleVersion[], step: Feedback) {
  const [firstRule, ...laterRules] = listStepRules(versions, step);
  return laterRules.some((rule) => !isDeepStrictEqual(rule, firstRule));
}

/** Without an outside cause, a step that does not match its job means that the phone showed a wrong status. */
function hasOutsideCause({ server, ruleVersions }: DayOutcome, step: Feedback, time: number) {
  const isEarlier = ({ committedAt }) => committedAt < time;
  const earlierSteps = listSteps(server, step.jobId).filter(isEarlier);
  return (
    listOfficeEvents(server, step.jobId).some(isEarlier) ||
    earlierSteps.some(({ record }) => record.deviceId !== step.deviceId) ||
    earlierSteps.some(({ record }) => hasRuleChanged(ruleVersions, record))
  );
}

function hasRuleConflict({ server, ruleVersions }: DayOutcome, step: Feedback, interval: Interval) {
  const versions = ruleVersions.filter(
    ({ validFrom, validUntil }) => validFrom <= interval.end && validUntil >= interval.start,
  );
  const [rule] = listStepRules(versions, step);
  if (!rule || hasRuleChanged(versions, step)) return true;

  const evidence = server.records.filter(
    ({ record, committedAt }) => record.jobId === step.jobId && committedAt <= interval.start,
  );
  const hasPhoto = evidence.some(
    ({ kind, record }) =>
      kind === 'photo' && (step.step !== 'completed' || record.category === 'installation'),
  );
  const hasSignature = evidence.some(
    ({ kind, record }) => kind === 'signature' && record.visit === step.visit,
  );
  return (
    (rule.requiresNote && !step.note) ||
    (rule.requiresPhoto && !hasPhoto) ||
    (rule.requiresSignature && !hasSignature)
  );
}

/** `interval` runs from when `step` was first in its job's queue until its rejection was stored. */
export function hasRealConflict(outcome: DayOutcome, step: Feedback, interval: Interval) {
  const hasJobConflict =
    !matchesJobThroughout(outcome.server, step, interval) &&
    hasOutsideCause(outcome, step, interval.end);
  return hasJobConflict || hasRuleConflict(outcome, step, interval);
}
