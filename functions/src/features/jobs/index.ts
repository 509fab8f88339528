import type { JobCommands } from '@glazeday/domain/commands/jobs';
import type { CommandHandlers } from '../../core/office-command';
import { bookFollowUp } from './follow-up';
import { markAlertHandled, setRecordExcluded } from './review';
import { createJob, updateJob } from './save-job';
import { setJobStatus } from './set-status';

export const jobHandlers: CommandHandlers<JobCommands> = {
  createJob,
  updateJob,
  bookFollowUp,
  setJobStatus,
  setRecordExcluded,
  markAlertHandled,
};
