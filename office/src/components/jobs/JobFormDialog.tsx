import type { JobFields } from '@glazeday/domain/commands/jobs';
import type { ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { FormDialog } from '../ui/FormDialog';
import { JobFormFields } from './JobFormFields';

interface JobFormDialogProps {
  jobId: string;
  form: UseFormReturn<JobFields>;
  title: string;
  description?: string;
  initialFieldName?: keyof JobFields;
  submitLabel: string;
  isPending: boolean;
  /** Notices to show above the fields. */
  children?: ReactNode;
  onSubmit: (fields: JobFields) => void;
  onClose: () => void;
}

export function JobFormDialog({
  jobId,
  form,
  children,
  onSubmit,
  ...dialogProps
}: JobFormDialogProps) {
  const { isDirty } = useFormState({ control: form.control });
  return (
    <FormDialog {...dialogProps} size="lg" isDirty={isDirty} onSubmit={form.handleSubmit(onSubmit)}>
      {children}
      <JobFormFields jobId={jobId} form={form} />
    </FormDialog>
  );
}
