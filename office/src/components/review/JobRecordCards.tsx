import { findAlerts } from '@glazeday/domain/attention';
import type { Job } from '@glazeday/domain/job';
import { useTranslation } from 'react-i18next';
import { useCompanyClock } from '../../hooks/use-company-clock';
import { useJobRecords } from '../../hooks/use-job-records';
import { AlertList } from '../attention/AlertList';
import { Card } from '../ui/Card';
import { ErrorState, ListSkeleton } from '../ui/States';
import { AcceptanceCard } from './AcceptanceCard';
import { PhotoGrid } from './PhotoGrid';
import { Timeline } from './Timeline';

export function JobRecordCards({ job }: { job: Job }) {
  const { t } = useTranslation();
  const now = useCompanyClock();
  const { isPending, isError, retry, ...records } = useJobRecords(job.id);

  if (isPending || isError) {
    return (
      <Card title={t('review.timeline.title')} isFlush>
        {isError ? <ErrorState onRetry={retry} /> : <ListSkeleton />}
      </Card>
    );
  }

  const alerts = findAlerts({ jobs: [job], ...records }, now);
  return (
    <>
      {alerts.length > 0 && (
        <Card title={t('attention.title')} isFlush>
          <AlertList alerts={alerts} />
        </Card>
      )}
      <Timeline job={job} records={records} />
      <PhotoGrid job={job} photos={records.photos} />
      <AcceptanceCard job={job} signatures={records.signatures} />
    </>
  );
}
