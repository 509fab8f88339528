import { parseRefusal, type RefusalReason } from '@glazeday/domain/api/errors';
import { createJobFieldsSchema, type JobFields } from '@glazeday/domain/commands/jobs';
import type { Job } from '@glazeday/domain/job';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { fetchJob } from '../services/job-queries';
import { useSettings } from './use-company';

export const CONFLICT_REASONS: RefusalReason[] = ['version_conflict', 'status_conflict'];

export function useJobForm(defaultValues: JobFields) {
  const { country } = useSettings();
  return useForm<JobFields>({
    defaultValues,
    resolver: zodResolver(createJobFieldsSchema(country)),
  });
}

/** Returns a command's error handler that passes the stored job to `onConflict` after a conflict. */
export function useConflictHandler(onConflict: (storedJob: Job) => void) {
  const reloadJob = useMutation({ mutationFn: fetchJob, onSuccess: onConflict });
  return (error: Error, { jobId }: { jobId: string }) => {
    const refusal = parseRefusal(error);
    if (refusal && CONFLICT_REASONS.includes(refusal.reason)) reloadJob.mutate(jobId);
  };
}
