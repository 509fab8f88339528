import { describe, expect, test } from 'vitest';
import { createDefaultRule, getStepRuleId, STARTER_RULES } from './starter-rules';
import { getAllowedRules, getMissingRequirements } from './step-rules';

const COMPLETION_RULE = createDefaultRule('on_site', 'completed');
const FULL_EVIDENCE = {
  visit: 2,
  note: null,
  photos: [{ category: 'installation' }],
  signatures: [{ visit: 2 }],
};

describe('getAllowedRules', () => {
  test('returns the rules of a status in button order', () => {
    const rules = getAllowedRules(STARTER_RULES.toReversed(), 'scheduled');
    expect(rules.map((rule) => rule.step)).toEqual(['arrived', 'customer_absent']);
  });

  test('returns nothing for a status without rules', () => {
    expect(getAllowedRules(STARTER_RULES, 'cancelled')).toEqual([]);
  });
});

describe('getMissingRequirements', () => {
  test('accepts an installation photo and a signature of the same visit', () => {
    expect(getMissingRequirements(COMPLETION_RULE, FULL_EVIDENCE)).toEqual([]);
  });

  test('does not count a damage photo for completion', () => {
    const evidence = { ...FULL_EVIDENCE, photos: [{ category: 'damage' }] };
    expect(getMissingRequirements(COMPLETION_RULE, evidence)).toEqual(['photo']);
  });

  test('counts a damage photo for another step', () => {
    const rule = { ...createDefaultRule('on_site', 'measure_differs'), requiresPhoto: true };
    const evidence = { ...FULL_EVIDENCE, photos: [{ category: 'damage' }] };
    expect(getMissingRequirements(rule, evidence)).toEqual([]);
  });

  test('does not count the signature of an earlier visit', () => {
    const evidence = { ...FULL_EVIDENCE, signatures: [{ visit: 1 }] };
    expect(getMissingRequirements(COMPLETION_RULE, evidence)).toEqual(['signature']);
  });

  test('does not count a blank note', () => {
    const rule = { ...COMPLETION_RULE, requiresNote: true };
    expect(getMissingRequirements(rule, { ...FULL_EVIDENCE, note: ' \n' })).toEqual(['note']);
  });
});

test('the id of a step rule is stable, because stored feedback refers to it', () => {
  expect(getStepRuleId('scheduled', 'arrived')).toBe('f3130c69-b49f-55c5-a9d9-abae62ab7760');
});
