import type { ImportCommands } from '@glazeday/domain/commands/import';
import type { CommandHandlers } from '../../core/office-command';
import { importJobs, previewImport } from './import-jobs';

export const importHandlers: CommandHandlers<ImportCommands> = { previewImport, importJobs };
