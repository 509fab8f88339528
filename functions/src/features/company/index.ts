import type { CompanyCommands } from '@glazeday/domain/commands/company';
import type { CommandHandlers } from '../../core/office-command';
import { saveSettings, saveStepRules } from './configuration';

export const companyHandlers: CommandHandlers<CompanyCommands> = { saveSettings, saveStepRules };
