import { parseRefusal } from '@glazeday/domain/api/errors';
import type { FirebaseApp } from 'firebase/app';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import type { z } from 'zod';
import { BackendError, RefusalError } from './backend';

function convertCallableError(functionName: string, error: unknown): BackendError {
  const refusal = parseRefusal(error);
  return refusal
    ? new RefusalError(functionName, refusal.reason)
    : new BackendError('network', `${functionName} is unreachable`, { cause: error });
}

export function createFunctionCaller(app: FirebaseApp, functionsUrl: string) {
  const functions = getFunctions(app);

  return async function callFunction<Result>(
    functionName: string,
    input: unknown,
    resultSchema: z.ZodType<Result>,
  ): Promise<Result> {
    const callable = httpsCallableFromURL(functions, `${functionsUrl}/${functionName}`);
    const { data } = await callable(input).catch((error: unknown) => {
      throw convertCallableError(functionName, error);
    });
    return resultSchema.parse(data);
  };
}
