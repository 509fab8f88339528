import { startsNewVisit, type JobFields } from '@glazeday/domain/commands/jobs';
import type { Job } from '@glazeday/domain/job';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CONFLICT_REASONS, useConflictHandler, useJobForm } from '../../hooks/use-job-form';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { showToast } from '../../services/toasts';
import { Notice } from '../ui/Notice';
import { ConflictNotice, type Conflict } from './ConflictNotice';
import { mergeJobEdits, toFormValues } from './job-form-values';
import { JobFormDialog } from './JobFormDialog';

interface EditJobDialogProps {
  job: Job;
  /** Values that the form shows in place of the job's own. */
  initialChanges?: Partial<JobFields>;
  onClose: () => void;
}

export function EditJobDialog({ job, initialChanges, onClose }: EditJobDialogProps) {
  const { t } = useTranslation();
  // The state that the dispatcher has seen. It advances only together with a conflict notice.
  const [baseJob, setBaseJob] = useState(job);
  const [conflict, setConflict] = useState<Conflict | null>(null);
  const form = useJobForm({ ...toFormValues(baseJob), ...initialChanges });
  const [date, installerId] = useWatch({ control: form.control, name: ['date', 'installerId'] });
  const resetsStatus =
    baseJob.status !== 'scheduled' && startsNewVisit(baseJob, { date, installerId });

  const updateJob = useOfficeCommand('updateJob', {
    form,
    fieldPrefix: 'fields.',
    handledReasons: CONFLICT_REASONS,
    onSuccess(_result, { fields }) {
      showToast(t('jobForm.edit.success', { reference: fields.reference }));
      onClose();
    },
  });

  const handleError = useConflictHandler((storedJob) => {
    const storedValues = toFormValues(storedJob);
    const { values, changes } = mergeJobEdits(
      toFormValues(baseJob),
      form.getValues(),
      storedValues,
    );
    form.reset(storedValues);
    form.reset(values, { keepDefaultValues: true });
    setConflict({
      changes,
      newStatus: storedJob.status === baseJob.status ? null : storedJob.status,
    });
    setBaseJob(storedJob);
  });

  function saveFields(fields: JobFields) {
    updateJob.mutate(
      { jobId: job.id, fields, expectedVersion: baseJob.version, expectedStatus: baseJob.status },
      { onError: handleError },
    );
  }

  return (
    <JobFormDialog
      jobId={job.id}
      form={form}
      title={t('jobForm.edit.title', { reference: baseJob.reference })}
      submitLabel={t('common.actions.save')}
      isPending={updateJob.isPending}
      onSubmit={saveFields}
      onClose={onClose}
    >
      {conflict && <ConflictNotice conflict={conflict} />}
      {resetsStatus && (
        <Notice title={t('jobForm.edit.newVisitTitle')}>
          {t('jobForm.edit.newVisit', { status: t(`common.status.${baseJob.status}`) })}
        </Notice>
      )}
    </JobFormDialog>
  );
}
