import type {
  OfficeCommandInput,
  OfficeCommandName,
  OfficeCommandResult,
} from '@glazeday/domain/api/office';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { getFunctionUrl } from './backend';

/** The functions' own limit. The SDK's default of 70 s can be too short for a large import. */
const CALL_TIMEOUT_MS = 300_000;

export async function callFunction<Result>(functionName: string, data: unknown): Promise<Result> {
  const callable = httpsCallableFromURL<unknown, Result>(
    getFunctions(),
    getFunctionUrl(functionName),
    { timeout: CALL_TIMEOUT_MS },
  );
  return (await callable(data)).data;
}

export function runOfficeCommand<Name extends OfficeCommandName>(
  command: Name,
  input: OfficeCommandInput<Name>,
): Promise<OfficeCommandResult<Name>> {
  return callFunction('runOfficeCommand', { command, input });
}
