import type { PeopleCommands } from '@glazeday/domain/commands/people';
import type { CommandHandlers } from '../../core/office-command';
import { deleteInstaller } from './delete-installer';
import { issueActivationCode } from './issue-code';
import { lockDevice } from './lock-device';
import { addOfficeMember, removeOfficeMember } from './members';
import { saveInstaller } from './save-installer';

export const peopleHandlers: CommandHandlers<PeopleCommands> = {
  saveInstaller,
  issueActivationCode,
  lockDevice,
  deleteInstaller,
  addOfficeMember,
  removeOfficeMember,
};
