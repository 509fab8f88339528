import { v5 as createNameBasedUuid } from 'uuid';
import type { JobStatus, Step } from './statuses';
import type { StepRule } from './step-rules';

const STEP_RULE_NAMESPACE = '6f1d1c1e-5b0a-4c57-9a55-3f0f4f6f7a21';

const DEFAULT_TARGET_STATUS: Record<Step, JobStatus> = {
  arrived: 'on_site',
  completed: 'completed',
  follow_up: 'follow_up',
  customer_absent: 'customer_absent',
  measure_differs: 'measure_issue',
};

/** The id is derived from `fromStatus` and `step`, so each pair has at most one rule. */
export function getStepRuleId(fromStatus: JobStatus, step: Step): string {
  return createNameBasedUuid(`${fromStatus}:${step}`, STEP_RULE_NAMESPACE);
}

export function createDefaultRule(fromStatus: JobStatus, step: Step): StepRule {
  return {
    id: getStepRuleId(fromStatus, step),
    fromStatus,
    step,
    toStatus: DEFAULT_TARGET_STATUS[step],
    requiresNote: false,
    requiresPhoto: step === 'completed',
    requiresSignature: step === 'completed',
  };
}

export const STARTER_RULES: readonly StepRule[] = [
  createDefaultRule('scheduled', 'arrived'),
  createDefaultRule('scheduled', 'customer_absent'),
  createDefaultRule('on_site', 'completed'),
  createDefaultRule('on_site', 'follow_up'),
  createDefaultRule('on_site', 'customer_absent'),
  createDefaultRule('on_site', 'measure_differs'),
  createDefaultRule('customer_absent', 'arrived'),
  createDefaultRule('customer_absent', 'follow_up'),
  createDefaultRule('measure_issue', 'arrived'),
  createDefaultRule('measure_issue', 'follow_up'),
  createDefaultRule('follow_up', 'arrived'),
];
