import type { Feedback } from '@glazeday/domain/feedback';
import type { Job } from '@glazeday/domain/job';
import type { Step } from '@glazeday/domain/statuses';
import { CalendarClock, Check, MapPin, Ruler, UserRoundX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { useRecordByline } from '../../hooks/use-record-byline';
import type { IconBadgeProps } from '../ui/IconBadge';
import { Pill } from '../ui/Pills';
import { ExclusionSwitch } from './ExclusionSwitch';
import { NoteQuote } from './NoteQuote';
import { PanesTable } from './PanesTable';
import { TimelineItem } from './TimelineItem';

const BADGES: Record<Step, IconBadgeProps> = {
  arrived: { icon: MapPin, tone: 'action' },
  completed: { icon: Check, tone: 'done' },
  follow_up: { icon: CalendarClock, tone: 'time' },
  customer_absent: { icon: UserRoundX, tone: 'time' },
  measure_differs: { icon: Ruler, tone: 'time' },
};

export function StepItem({ job, feedback }: { job: Job; feedback: Feedback }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const formatByline = useRecordByline(job);
  const { icon, tone } = BADGES[feedback.step];
  const isRejected = feedback.syncState === 'rejected';

  return (
    <TimelineItem
      icon={icon}
      tone={isRejected ? 'danger' : tone}
      title={t(`common.step.${feedback.step}`)}
      badge={isRejected && <Pill tone="danger">{t('review.timeline.notApplied')}</Pill>}
      occurredAt={feedback.occurredAt}
      byline={formatByline(feedback, feedback.occurredAt)}
    >
      {isRejected && <p>{t('review.timeline.notAppliedReason')}</p>}
      {feedback.proposedDate && (
        <p>{t('review.timeline.proposedDate', { date: formatLongDate(feedback.proposedDate) })}</p>
      )}
      {feedback.panes.length > 0 && <PanesTable panes={feedback.panes} />}
      {feedback.note && <NoteQuote text={feedback.note} />}
      {feedback.note && !isRejected && (
        <ExclusionSwitch
          label={t('review.timeline.excludeNote')}
          job={job}
          recordId={feedback.id}
        />
      )}
    </TimelineItem>
  );
}
