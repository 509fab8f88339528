import { z } from 'zod';
import { languageSchema } from './fields';

/** The defaults apply until the office saves its settings. */
export const companySettingsSchema = z.object({
  name: z.string().default(''),
  address: z.string().default(''),
  officePhone: z.string().default(''),
  country: z.string().default('DE'),
  timeZone: z.string().default('Europe/Berlin'),
  documentLanguage: languageSchema.default('en'),
  /** Incremented by every change to the settings, the step rules or an installer's name. */
  revision: z.int().default(0),
});
export type CompanySettings = z.infer<typeof companySettingsSchema>;

export const DEFAULT_COMPANY_SETTINGS = companySettingsSchema.parse({});
