import type { OfficeCommandName, OfficeCommands } from '@glazeday/domain/api/office';
import type { CompanySettings } from '@glazeday/domain/company-settings';
import type { OfficeMember } from '@glazeday/domain/people';
import { onCall } from 'firebase-functions/https';
import { z } from 'zod';
import type { Integrations } from '../integrations/integrations';
import { readSettings } from './documents';
import { parseInput } from './errors';
import { requireOfficeMember } from './office-access';

export interface CommandContext {
  command: OfficeCommandName;
  member: OfficeMember;
  settings: CompanySettings;
  integrations: Integrations;
}

/** Each handler validates its own `input` with `parseInput`. */
export type CommandHandlers<Commands extends Record<keyof Commands, { result: unknown }>> = {
  [Name in keyof Commands]: (
    input: unknown,
    context: CommandContext,
  ) => Promise<Commands[Name]['result']>;
};

export function createOfficeCommandFunction(
  handlers: CommandHandlers<OfficeCommands>,
  integrations: Integrations,
) {
  const requestSchema = z.object({
    command: z.enum(Object.keys(handlers) as OfficeCommandName[]),
    input: z.unknown(),
  });

  return onCall({ timeoutSeconds: 300, memory: '512MiB' }, async (request) => {
    const member = await requireOfficeMember(request.auth?.token);
    const { command, input } = parseInput(requestSchema, request.data);
    const settings = await readSettings();
    return handlers[command](input, { command, member, settings, integrations });
  });
}
