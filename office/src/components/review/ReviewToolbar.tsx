import type { Job } from '@glazeday/domain/job';
import { FOLLOW_UP_STATUSES } from '@glazeday/domain/statuses';
import { CalendarPlus, Pencil } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasFollowUp } from '../../hooks/use-job';
import { ExportJobButton } from '../invoicing/ExportJobButton';
import { EditJobDialog } from '../jobs/EditJobDialog';
import { FollowUpDialog } from '../jobs/FollowUpDialog';
import { JobStatusDialog } from '../jobs/JobStatusDialog';
import { Button } from '../ui/Button';

type DialogName = 'edit' | 'correct' | 'cancel' | 'followUp';

export function ReviewToolbar({ job }: { job: Job }) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);
  const closeDialog = () => setOpenDialog(null);

  const hasFollowUp = useHasFollowUp(job);
  const canBookFollowUp = FOLLOW_UP_STATUSES.includes(job.status) && !hasFollowUp;

  return (
    <>
      {job.status !== 'cancelled' && (
        <Button variant="ghost" onClick={() => setOpenDialog('cancel')}>
          {t('review.actions.cancel')}
        </Button>
      )}
      <Button variant="ghost" onClick={() => setOpenDialog('correct')}>
        {t('review.actions.correctStatus')}
      </Button>
      <ExportJobButton job={job} />
      <Button
        variant={canBookFollowUp ? 'secondary' : 'primary'}
        icon={Pencil}
        onClick={() => setOpenDialog('edit')}
      >
        {t('common.actions.edit')}
      </Button>
      {canBookFollowUp && (
        <Button icon={CalendarPlus} onClick={() => setOpenDialog('followUp')}>
          {t('review.actions.bookFollowUp')}
        </Button>
      )}

      {openDialog === 'edit' && <EditJobDialog job={job} onClose={closeDialog} />}
      {openDialog === 'followUp' && <FollowUpDialog job={job} onClose={closeDialog} />}
      {(openDialog === 'cancel' || openDialog === 'correct') && (
        <JobStatusDialog job={job} mode={openDialog} onClose={closeDialog} />
      )}
    </>
  );
}
