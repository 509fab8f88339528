import { getMinutesLate, type Alert } from '@glazeday/domain/attention';
import { formatSlot } from '@glazeday/domain/calendar';
import type { Feedback } from '@glazeday/domain/feedback';
import type { Job } from '@glazeday/domain/job';
import { useTranslation } from 'react-i18next';
import { useCompanyClock } from '../../hooks/use-company-clock';
import { useFormatters } from '../../hooks/use-formatters';
import { useFeedback } from '../../hooks/use-job-records';
import { InstallerPhoneLink } from './InstallerPhoneLink';

function Excerpt({ text }: { text: string }) {
  return <blockquote className="line-clamp-3 border-l-2 pl-2">{text}</blockquote>;
}

function StepDetails({ feedback }: { feedback: Feedback }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      {feedback.note && <Excerpt text={feedback.note} />}
      {feedback.proposedDate && (
        <p>{t('review.timeline.proposedDate', { date: formatDate(feedback.proposedDate) })}</p>
      )}
    </>
  );
}

function LastStepDetails({ job, feedbackId }: { job: Job; feedbackId: string }) {
  const feedback = useFeedback(feedbackId).data;
  // If the office set the status, the last step is unrelated to it.
  const isCauseOfStatus = feedback?.toStatus === job.status && feedback.visit === job.visit;
  return isCauseOfStatus && <StepDetails feedback={feedback} />;
}

/** A message that a call to the installer can resolve. */
function InstallerMessage({ job, text }: { job: Job; text: string }) {
  return (
    <>
      <p>{text}</p>
      <InstallerPhoneLink installerId={job.installerId} />
    </>
  );
}

export function AlertDetails({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const now = useCompanyClock();
  const { job } = alert;

  switch (alert.kind) {
    case 'undelivered_emergency':
      return <InstallerMessage job={job} text={t('attention.callInstaller')} />;
    case 'late': {
      const duration = formatDuration(getMinutesLate(job, now) ?? 0);
      return <InstallerMessage job={job} text={t('attention.lateBy', { duration })} />;
    }
    case 'overdue':
      return <p>{job.status === 'on_site' ? t('attention.noResult') : t('attention.noArrival')}</p>;
    case 'obsolete_follow_up':
      return <p>{t('attention.previousJobCompleted')}</p>;
    case 'overlap': {
      const { otherJob } = alert;
      return (
        <p>
          {t('attention.overlapsWith', {
            reference: otherJob.reference,
            slot: formatSlot(otherJob),
          })}
        </p>
      );
    }
    case 'not_applied':
      return (
        <>
          <p>{t('attention.reportedStep', { step: t(`common.step.${alert.feedback.step}`) })}</p>
          <StepDetails feedback={alert.feedback} />
        </>
      );
    case 'reservations':
      return <Excerpt text={alert.signature.reservations} />;
    default:
      return job.lastFeedbackId && <LastStepDetails job={job} feedbackId={job.lastFeedbackId} />;
  }
}
