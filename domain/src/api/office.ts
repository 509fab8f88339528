import type { CompanyCommands } from '../commands/company';
import type { ExportCommands } from '../commands/export';
import type { ImportCommands } from '../commands/import';
import type { JobCommands } from '../commands/jobs';
import type { PeopleCommands } from '../commands/people';

/**
 * The `runOfficeCommand` callable takes `{ command, input }`. One function serves all commands, so
 * that a rarely used command does not incur its own cold start.
 */
export type OfficeCommands = JobCommands &
  PeopleCommands &
  CompanyCommands &
  ImportCommands &
  ExportCommands;

export type OfficeCommandName = keyof OfficeCommands;
export type OfficeCommandInput<Name extends OfficeCommandName> = OfficeCommands[Name]['input'];
export type OfficeCommandResult<Name extends OfficeCommandName> = OfficeCommands[Name]['result'];
