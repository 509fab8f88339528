import type { Job } from '@glazeday/domain/job';
import { getMinutesOnSite } from '@glazeday/domain/time-on-site';
import { Camera, Hourglass, PenLine, Timer } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { useRecordByline } from '../../hooks/use-record-byline';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pills';
import { EmptyState } from '../ui/States';
import { OfficeChangeItem } from './OfficeChangeItem';
import { StepItem } from './StepItem';
import { buildTimeline, type JobRecords, type TimelineEntry } from './timeline-entries';
import { TimelineItem } from './TimelineItem';

function EntryItem({ job, entry }: { job: Job; entry: TimelineEntry }) {
  const { t } = useTranslation();
  const formatByline = useRecordByline(job);
  const { occurredAt } = entry;

  switch (entry.type) {
    case 'office':
      return <OfficeChangeItem job={job} entry={entry.record} />;
    case 'step':
      return <StepItem job={job} feedback={entry.record} />;
    case 'photos':
      return (
        <TimelineItem
          icon={Camera}
          tone="action"
          title={t(`review.timeline.photos.${entry.record.category}`, { count: entry.photoCount })}
          occurredAt={occurredAt}
          byline={formatByline(entry.record, occurredAt)}
        />
      );
    case 'signature': {
      const hasReservations = entry.record.acceptance === 'with_reservations';
      return (
        <TimelineItem
          icon={PenLine}
          tone={hasReservations ? 'time' : 'done'}
          title={t('review.timeline.signedBy', { name: entry.record.signerName })}
          badge={
            hasReservations && <Pill tone="time">{t('review.timeline.withReservations')}</Pill>
          }
          occurredAt={occurredAt}
          byline={formatByline(entry.record, occurredAt)}
        />
      );
    }
  }
}

export function Timeline({ job, records }: { job: Job; records: JobRecords }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const entries = buildTimeline(records);
  const minutesOnSite = getMinutesOnSite(records.feedback);

  return (
    <Card
      title={t('review.timeline.title')}
      action={
        minutesOnSite !== null && (
          <Pill tone="action" icon={Timer}>
            {t('review.timeline.timeOnSite', { duration: formatDuration(minutesOnSite) })}
          </Pill>
        )
      }
    >
      {entries.length === 0 ? (
        <EmptyState
          icon={Hourglass}
          title={t('review.timeline.empty.title')}
          description={t('review.timeline.empty.description')}
        />
      ) : (
        <ol>
          {entries.map((entry) => (
            <EntryItem key={`${entry.type} ${entry.record.id}`} job={job} entry={entry} />
          ))}
        </ol>
      )}
    </Card>
  );
}
