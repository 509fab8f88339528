import { expect, test } from 'vitest';
import { findRuleWarnings } from './rule-warnings';
import { createDefaultRule, STARTER_RULES } from './starter-rules';

test('the starter rules have no warning', () => {
  expect(findRuleWarnings(STARTER_RULES)).toEqual([]);
});

test('an empty rule set leaves a scheduled job without steps', () => {
  expect(findRuleWarnings([])).toEqual([{ status: 'scheduled', kind: 'no_steps' }]);
});

test('warns about a reachable status without steps', () => {
  const rules = STARTER_RULES.filter((rule) => rule.fromStatus !== 'customer_absent');

  expect(findRuleWarnings(rules)).toEqual([{ status: 'customer_absent', kind: 'no_steps' }]);
});

test('warns about a status whose only step returns to it', () => {
  const rules = [
    ...STARTER_RULES.filter((rule) => rule.fromStatus !== 'follow_up'),
    createDefaultRule('follow_up', 'follow_up'),
  ];

  expect(findRuleWarnings(rules)).toEqual([{ status: 'follow_up', kind: 'cannot_complete' }]);
});

test('ignores a status that no step leads to', () => {
  const rules = [
    createDefaultRule('scheduled', 'arrived'),
    createDefaultRule('on_site', 'completed'),
  ];

  expect(findRuleWarnings(rules)).toEqual([]);
});
