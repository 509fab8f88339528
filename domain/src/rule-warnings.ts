import { jobStatusSchema, type JobStatus } from './statuses';
import type { StepRule } from './step-rules';

type Transition = Pick<StepRule, 'fromStatus' | 'toStatus'>;

export interface RuleWarning {
  status: JobStatus;
  /** `no_steps`: the phone shows no button. `cannot_complete`: no buttons lead to `completed`. */
  kind: 'no_steps' | 'cannot_complete';
}

const FINAL_STATUSES: readonly JobStatus[] = ['completed', 'cancelled'];

/** Finds each status that an installer can reach but from which they cannot complete the job. */
export function findRuleWarnings(rules: readonly Transition[]): RuleWarning[] {
  const reachableStatuses = getReachableStatuses(rules, 'scheduled');
  return jobStatusSchema.options
    .filter((status) => reachableStatuses.has(status) && !FINAL_STATUSES.includes(status))
    .filter((status) => !getReachableStatuses(rules, status).has('completed'))
    .map((status) => ({
      status,
      kind: rules.some((rule) => rule.fromStatus === status) ? 'cannot_complete' : 'no_steps',
    }));
}

function getReachableStatuses(rules: readonly Transition[], startStatus: JobStatus) {
  const statuses = new Set([startStatus]);
  // Iterating a Set also visits the entries that are added during the iteration.
  for (const status of statuses) {
    for (const rule of rules) {
      if (rule.fromStatus === status) statuses.add(rule.toStatus);
    }
  }
  return statuses;
}
