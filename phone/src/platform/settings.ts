import { DEFAULT_FUNCTIONS_REGION } from '@glazeday/domain/api/region';
import { z } from 'zod';

export const requiredSettingSchema = z.string('is not set');

const httpsUrlSchema = z
  .url({ protocol: /^https$/, error: 'must be an https URL' })
  .transform((url) => url.replace(/\/$/, ''));

const runtimeSettingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSettingSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSettingSchema,
  EXPO_PUBLIC_FUNCTIONS_REGION: z
    .string()
    .regex(/^[a-z]+-[a-z]+[0-9]+$/, 'must be a region such as europe-west3')
    .default(DEFAULT_FUNCTIONS_REGION),
  EXPO_PUBLIC_FUNCTIONS_URL: httpsUrlSchema.optional(),
  EXPO_PUBLIC_SENTRY_DSN: httpsUrlSchema.optional(),
});

/** Treats a blank variable as unset. The error names every missing or invalid variable. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  variables: Record<string, string | undefined>,
): Settings {
  const entries = Object.entries(variables).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`${problems.join('; ')}. See phone/.env.example.`);
}

export function readRuntimeSettings() {
  // Expo inlines a variable only where the source spells out `process.env.EXPO_PUBLIC_NAME`.
  const settings = parseSettings(runtimeSettingsSchema, {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
  });
  return {
    firebaseOptions: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    region: settings.EXPO_PUBLIC_FUNCTIONS_REGION,
    functionsUrl: settings.EXPO_PUBLIC_FUNCTIONS_URL,
    sentryDsn: settings.EXPO_PUBLIC_SENTRY_DSN,
  };
}
