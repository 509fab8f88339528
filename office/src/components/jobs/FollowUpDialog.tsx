import type { Job } from '@glazeday/domain/job';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { useJobForm } from '../../hooks/use-job-form';
import { useLastReport } from '../../hooks/use-last-report';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { showToast } from '../../services/toasts';
import { Notice } from '../ui/Notice';
import { toFormValues } from './job-form-values';
import { JobFormDialog } from './JobFormDialog';

interface FollowUpDialogProps {
  job: Job;
  onClose: () => void;
}

export function FollowUpDialog({ job, onClose }: FollowUpDialogProps) {
  const { t } = useTranslation();
  const { formatDate, formatLongDate } = useFormatters();
  const [jobId] = useState(() => crypto.randomUUID());
  const { proposedDate, note } = useLastReport(job) ?? {};
  // The visit after an emergency call-out is planned work, so it does not inherit the priority.
  const form = useJobForm({ ...toFormValues(job), date: proposedDate ?? '', priority: 'normal' });
  const bookFollowUp = useOfficeCommand('bookFollowUp', {
    form,
    fieldPrefix: 'fields.',
    onSuccess(_result, { fields }) {
      showToast(t('jobForm.followUp.success', { date: formatDate(fields.date) }));
      onClose();
    },
  });

  useEffect(() => {
    if (!proposedDate || form.getValues('date')) return;
    // Validation clears the error of a submit that came before the proposed date had loaded.
    form.setValue('date', proposedDate, { shouldValidate: true });
  }, [form, proposedDate]);

  return (
    <JobFormDialog
      jobId={jobId}
      form={form}
      title={t('jobForm.followUp.title', { reference: job.reference })}
      description={t('jobForm.followUp.description')}
      initialFieldName="date"
      submitLabel={t('jobForm.followUp.submit')}
      isPending={bookFollowUp.isPending}
      onSubmit={(fields) => bookFollowUp.mutate({ jobId, previousJobId: job.id, fields })}
      onClose={onClose}
    >
      {(proposedDate || note) && (
        <Notice
          title={
            proposedDate
              ? t('jobForm.followUp.proposal', { date: formatLongDate(proposedDate) })
              : t('jobForm.followUp.note')
          }
        >
          {note}
        </Notice>
      )}
    </JobFormDialog>
  );
}
