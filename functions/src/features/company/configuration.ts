import { getFieldChanges, type FieldChange } from '@glazeday/domain/audit';
import { createSettingsInputSchema, stepRulesInputSchema } from '@glazeday/domain/commands/company';
import { companySettingsSchema } from '@glazeday/domain/company-settings';
import { getStepRuleId } from '@glazeday/domain/starter-rules';
import { stepRuleSchema, type StepRule } from '@glazeday/domain/step-rules';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { writeAuditEntry } from '../../core/audit';
import {
  getCollection,
  getSettingsReference,
  incrementRevision,
  parseDocuments,
} from '../../core/documents';
import { parseInput } from '../../core/errors';
import type { CommandContext } from '../../core/office-command';
import { pushToActiveDevices } from '../../core/push';

const countryInputSchema = z.object({ country: z.string('invalid_country') });

export async function saveSettings(input: unknown, context: CommandContext) {
  const { country } = parseInput(countryInputSchema, input);
  const settings = parseInput(createSettingsInputSchema(country), input);
  await getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getSettingsReference());
    const storedSettings = companySettingsSchema.parse(snapshot.data() ?? {});
    transaction.set(snapshot.ref, { ...settings, revision: storedSettings.revision + 1 });
    writeAuditEntry(transaction, context, { changes: getFieldChanges(storedSettings, settings) });
  });
  await pushToActiveDevices(context.integrations);
  return null;
}

export async function saveStepRules(input: unknown, context: CommandContext) {
  const rules = parseInput(stepRulesInputSchema, input).rules.map((rule) => ({
    id: getStepRuleId(rule.fromStatus, rule.step),
    ...rule,
  }));
  const collection = getCollection('stepRules');
  await getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(collection);
    const storedRules = parseDocuments(stepRuleSchema, snapshot);
    const removedRules = storedRules.filter(({ id }) => !rules.some((rule) => rule.id === id));

    for (const rule of removedRules) transaction.delete(collection.doc(rule.id));
    for (const rule of rules) transaction.set(collection.doc(rule.id), rule);
    incrementRevision(transaction);
    writeAuditEntry(transaction, context, { changes: getRuleChanges(storedRules, rules) });
  });
  await pushToActiveDevices(context.integrations);
  return null;
}

/** Each change is named `<fromStatus>.<step>` and holds the rest of the rule as JSON, or null. */
function getRuleChanges(storedRules: StepRule[], rules: StepRule[]): FieldChange[] {
  const before = serializeRules(storedRules);
  const removed = Object.fromEntries(Object.keys(before).map((name) => [name, null]));
  return getFieldChanges(before, { ...removed, ...serializeRules(rules) });
}

function serializeRules(rules: StepRule[]): Record<string, string | null> {
  const valueFields = ['toStatus', 'requiresNote', 'requiresPhoto', 'requiresSignature'];
  return Object.fromEntries(
    rules.map((rule) => [`${rule.fromStatus}.${rule.step}`, JSON.stringify(rule, valueFields)]),
  );
}
