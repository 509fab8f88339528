import type { StepDetails } from '@glazeday/domain/feedback';
import type { Job } from '@glazeday/domain/job';
import type { Step } from '@glazeday/domain/statuses';
import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useEngine, usePorts } from '../../../root/app-context';

interface StepReport {
  /** The job as the screen showed it when the step was tapped. */
  job: Job;
  step: Step;
  details?: StepDetails;
}

export function useReportStep(onReported?: () => void) {
  const { t } = useTranslation();
  const engine = useEngine();
  const { reportError } = usePorts();
  const { mutate, data, isError, isPending, submittedAt } = useMutation({
    mutationFn: ({ job, step, details }: StepReport) =>
      engine.reportStep({
        ...details,
        step,
        jobId: job.id,
        fromStatus: job.status,
        visit: job.visit,
        source: 'phone',
      }),
    onSuccess({ outcome }, { step }) {
      if (outcome !== 'queued') return;
      void notificationAsync(NotificationFeedbackType.Success);
      AccessibilityInfo.announceForAccessibility(
        t('steps.saved', { step: t(`jobs.step.${step}`) }),
      );
      onReported?.();
    },
    onError: (error) => reportError(error),
  });

  function getErrorMessage(): string | null {
    if (isError) return t('common.saveFailed');
    return data && data.outcome !== 'queued' ? t('queue.rejection.job_changed') : null;
  }

  return { reportStep: mutate, isPending, submittedAt, errorMessage: getErrorMessage() };
}
