import { stepRuleSchema, type StepRule } from '@glazeday/domain/step-rules';
import { useState } from 'react';

interface Draft {
  /** The stored rules at the time of the first edit. */
  baseRules: readonly StepRule[];
  rules: readonly StepRule[];
}

function serializeRules(rules: readonly StepRule[]): string {
  const sortedRules = rules.toSorted((left, right) => left.id.localeCompare(right.id));
  return JSON.stringify(sortedRules, Object.keys(stepRuleSchema.shape));
}

function areRulesEqual(left: readonly StepRule[], right: readonly StepRule[]): boolean {
  return serializeRules(left) === serializeRules(right);
}

/** Follows `storedRules` until the first edit, and then holds the edited rules. */
export function useRuleDraft(storedRules: readonly StepRule[]) {
  const [draft, setDraft] = useState<Draft | null>(null);
  if (draft && areRulesEqual(draft.rules, storedRules)) setDraft(null);

  return {
    rules: draft?.rules ?? storedRules,
    isDirty: draft !== null,
    hasConflict: draft !== null && !areRulesEqual(draft.baseRules, storedRules),
    setRules: (rules: readonly StepRule[]) =>
      setDraft({ baseRules: draft?.baseRules ?? storedRules, rules }),
    discardChanges: () => setDraft(null),
  };
}
