import { formatSlot } from '@glazeday/domain/calendar';
import type { Job } from '@glazeday/domain/job';
import { getVisits, hasAttendedStatus, type Visit } from '@glazeday/domain/visits';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useInstallerName } from '../../hooks/use-company';
import { useFormatters } from '../../hooks/use-formatters';
import { useOrderJobs } from '../../hooks/use-job-records';
import { Card } from '../ui/Card';
import { StatusPill } from '../ui/Pills';

/** Omits the visits that the office moved before anyone went to the site. */
function listOrderVisits(jobs: readonly Job[]): (Visit & { jobId: string })[] {
  return jobs
    .toSorted((left, right) => left.createdAt.localeCompare(right.createdAt))
    .flatMap((job) =>
      getVisits(job)
        .filter((visit) => visit.visit === job.visit || hasAttendedStatus(visit))
        .map((visit) => ({ ...visit, jobId: job.id })),
    );
}

/** Lists the visits of the job's order. Renders nothing if there is only one. */
export function VisitsCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getInstallerName = useInstallerName();
  const visits = listOrderVisits(useOrderJobs(job.orderId).data ?? []);
  if (visits.length < 2) return null;

  return (
    <Card title={t('review.visits.title')} isFlush>
      <ol className="divide-y">
        {visits.map((visit) => {
          const slotText = `${formatDate(visit.date)}, ${formatSlot(visit)}`;
          const isOwnVisit = visit.jobId === job.id;
          return (
            <li
              key={`${visit.jobId} ${visit.visit}`}
              className="flex items-center justify-between gap-2 px-5 py-3"
            >
              <div className="min-w-0">
                {isOwnVisit ? (
                  <p className="font-semibold">{slotText}</p>
                ) : (
                  <Link to={`/jobs/${visit.jobId}`} className="text-link">
                    {slotText}
                  </Link>
                )}
                <p className="text-xs text-ink-muted">
                  {getInstallerName(visit.installerId)}
                  {isOwnVisit && ` · ${t('review.visits.thisJob')}`}
                </p>
              </div>
              <StatusPill status={visit.status} />
            </li>
          );
        })}
      </ol>
    </Card>
  );
}
