import type {
  OfficeCommandInput,
  OfficeCommandName,
  OfficeCommandResult,
} from '@glazeday/domain/api/office';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { getFunctionUrl } from './backend';

export async function runOfficeCommand<Name extends OfficeCommandName>(
  command: Name,
  input: OfficeCommandInput<Name>,
): Promise<OfficeCommandResult<Name>> {
  const callFunction = httpsCallableFromURL<unknown, OfficeCommandResult<Name>>(
    getFunctions(),
    getFunctionUrl('runOfficeCommand'),
  );
  return (await callFunction({ command, input })).data;
}
