import type { FirebaseOptions } from 'firebase/app';
import { z } from 'zod';

export interface BackendConfig {
  firebaseOptions: FirebaseOptions;
  /** The base URL of the Cloud Functions, without a trailing slash. */
  functionsUrl: string;
}

const requiredSchema = z.string('is not set').trim().min(1, 'is not set');

const environmentSchema = z.object({
  VITE_FIREBASE_API_KEY: requiredSchema,
  VITE_FIREBASE_PROJECT_ID: requiredSchema,
  VITE_FUNCTIONS_URL: requiredSchema.pipe(
    z.url({ protocol: /^https$/, error: 'must be an https URL' }),
  ),
});

export function parseBackendConfig(environment: Record<string, unknown>): BackendConfig {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`${problems.join('; ')}. See office/.env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: data.VITE_FIREBASE_API_KEY,
      projectId: data.VITE_FIREBASE_PROJECT_ID,
    },
    functionsUrl: data.VITE_FUNCTIONS_URL.replace(/\/$/, ''),
  };
}
