import { jobStatusChangeSchema } from '@glazeday/domain/commands/jobs';
import type { Job } from '@glazeday/domain/job';
import { jobStatusSchema } from '@glazeday/domain/statuses';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CONFLICT_REASONS, useConflictHandler } from '../../hooks/use-job-form';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { showToast } from '../../services/toasts';
import { SelectField, TextAreaField } from '../ui/Fields';
import { FormDialog } from '../ui/FormDialog';
import { ConflictNotice, type Conflict } from './ConflictNotice';

const formSchema = z.object({
  status: z.string().min(1, 'required').pipe(jobStatusSchema),
  reason: jobStatusChangeSchema.shape.reason,
});

interface JobStatusDialogProps {
  job: Job;
  mode: 'cancel' | 'correct';
  onClose: () => void;
}

export function JobStatusDialog({ job, mode, onClose }: JobStatusDialogProps) {
  const { t } = useTranslation();
  const [expectedStatus, setExpectedStatus] = useState(job.status);
  const [conflict, setConflict] = useState<Conflict | null>(null);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { status: mode === 'cancel' ? 'cancelled' : '', reason: '' },
  });
  const { errors, isDirty } = form.formState;
  const selectedStatus = useWatch({ control: form.control, name: 'status' });

  const setJobStatus = useOfficeCommand('setJobStatus', {
    form,
    handledReasons: CONFLICT_REASONS,
    onSuccess() {
      showToast(t(`jobForm.${mode}.success`, { reference: job.reference }));
      onClose();
    },
  });
  const handleError = useConflictHandler(({ status }) => {
    setExpectedStatus(status);
    setConflict({ changes: [], newStatus: status });
  });

  return (
    <FormDialog
      title={t(`jobForm.${mode}.title`, { reference: job.reference })}
      description={t(`jobForm.${mode}.description`, {
        status: t(`common.status.${expectedStatus}`),
      })}
      submitLabel={t(`jobForm.${mode}.submit`)}
      cancelLabel={mode === 'cancel' ? t('jobForm.cancel.keep') : undefined}
      submitVariant={mode === 'cancel' ? 'danger' : 'primary'}
      isDirty={isDirty}
      isPending={setJobStatus.isPending}
      onSubmit={form.handleSubmit((values) =>
        setJobStatus.mutate({ ...values, jobId: job.id, expectedStatus }, { onError: handleError }),
      )}
      onClose={onClose}
    >
      {conflict && <ConflictNotice conflict={conflict} />}
      {mode === 'correct' && (
        <SelectField
          label={t('jobForm.correct.status')}
          hint={selectedStatus === 'scheduled' ? t('jobForm.correct.newVisitHint') : undefined}
          error={errors.status}
          {...form.register('status')}
        >
          <option value="">{t('jobForm.correct.chooseStatus')}</option>
          {jobStatusSchema.options.map((status) => (
            <option key={status} value={status} disabled={status === expectedStatus}>
              {t(`common.status.${status}`)}
            </option>
          ))}
        </SelectField>
      )}
      <TextAreaField
        label={t('jobForm.reason')}
        hint={t('jobForm.reasonHint')}
        error={errors.reason}
        {...form.register('reason')}
      />
    </FormDialog>
  );
}
