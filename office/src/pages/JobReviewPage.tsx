import { idSchema } from '@glazeday/domain/fields';
import { formatAddress } from '@glazeday/domain/job';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { EarlierReportsCard } from '../components/review/EarlierReportsCard';
import { ReviewToolbar } from '../components/review/ReviewToolbar';
import { JobDetailsCard } from '../components/review/JobDetailsCard';
import { JobRecordCards } from '../components/review/JobRecordCards';
import { ReviewColumns } from '../components/review/ReviewColumns';
import { JobNotFound, ReviewSkeleton } from '../components/review/ReviewStates';
import { VisitsCard } from '../components/review/VisitsCard';
import { PageHeader } from '../components/ui/PageHeader';
import { PriorityPill, StatusPill } from '../components/ui/Pills';
import { ErrorState } from '../components/ui/States';
import { useJob } from '../hooks/use-job';

function JobReview({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const { data: job, isError, refetch } = useJob(jobId);

  if (isError) return <ErrorState onRetry={refetch} />;
  if (job === undefined) return <ReviewSkeleton />;
  if (job === null) return <JobNotFound />;

  return (
    <>
      <PageHeader
        title={t('review.title', { reference: job.reference })}
        badges={
          <>
            <StatusPill status={job.status} />
            <PriorityPill priority={job.priority} />
          </>
        }
        description={formatAddress(job)}
        actions={<ReviewToolbar job={job} />}
      />
      <ReviewColumns
        details={
          <>
            <JobDetailsCard job={job} />
            <VisitsCard job={job} />
          </>
        }
      >
        <JobRecordCards job={job} />
        <EarlierReportsCard reports={job.earlierReports} />
      </ReviewColumns>
    </>
  );
}

export function JobReviewPage() {
  // The id becomes part of a Firestore path, so only a UUID may pass.
  const jobId = idSchema.safeParse(useParams().jobId).data;
  return jobId ? <JobReview key={jobId} jobId={jobId} /> : <JobNotFound />;
}
