import type { JobFields } from '@glazeday/domain/commands/jobs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanyClock } from '../../hooks/use-company-clock';
import { useJobForm } from '../../hooks/use-job-form';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { showToast } from '../../services/toasts';
import { JobFormDialog } from './JobFormDialog';

const EMPTY_FIELDS: Omit<JobFields, 'date'> = {
  reference: '',
  installerId: '',
  slotStart: '',
  slotEnd: '',
  street: '',
  postcode: '',
  city: '',
  contactName: '',
  contactPhone: '',
  priority: 'normal',
  workDescription: '',
  notes: '',
};

interface NewJobDialogProps {
  defaults?: Partial<JobFields>;
  onClose: () => void;
}

export function NewJobDialog({ defaults, onClose }: NewJobDialogProps) {
  const { t } = useTranslation();
  const { date } = useCompanyClock();
  const [jobId] = useState(() => crypto.randomUUID());
  const form = useJobForm({ ...EMPTY_FIELDS, date, ...defaults });
  const createJob = useOfficeCommand('createJob', {
    form,
    fieldPrefix: 'fields.',
    onSuccess(_result, { fields }) {
      showToast(t('jobForm.create.success', { reference: fields.reference }));
      onClose();
    },
  });

  return (
    <JobFormDialog
      jobId={jobId}
      form={form}
      title={t('jobForm.create.title')}
      submitLabel={t('jobForm.create.submit')}
      isPending={createJob.isPending}
      onSubmit={(fields) => createJob.mutate({ jobId, fields })}
      onClose={onClose}
    />
  );
}
