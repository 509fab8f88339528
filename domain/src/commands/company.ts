import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { isTimeZone } from '../calendar';
import { createRequiredTextSchema, createTextSchema, languageSchema } from '../fields';
import { jobStatusSchema, stepSchema } from '../statuses';
import { findRule, stepRuleSchema } from '../step-rules';
import { createPhoneSchema } from './phone-field';

/** `country` is the value of the form's own country field. */
export function createSettingsInputSchema(country: string) {
  return z.object({
    name: createRequiredTextSchema(120),
    address: createTextSchema(300),
    officePhone: createPhoneSchema(country),
    country: z.string().refine((code): boolean => isSupportedCountry(code), 'invalid_country'),
    timeZone: z.string().refine(isTimeZone, 'invalid_time_zone'),
    documentLanguage: languageSchema,
  });
}

/** Replaces the whole rule set. Each pair of status and step may occur once. */
export const stepRulesInputSchema = z.object({
  rules: z
    .array(stepRuleSchema.omit({ id: true }))
    .max(jobStatusSchema.options.length * stepSchema.options.length)
    .refine(
      (rules) => rules.every((rule) => findRule(rules, rule.fromStatus, rule.step) === rule),
      'invalid_value',
    ),
});

export interface CompanyCommands {
  saveSettings: { input: z.input<ReturnType<typeof createSettingsInputSchema>>; result: null };
  saveStepRules: { input: z.input<typeof stepRulesInputSchema>; result: null };
}
