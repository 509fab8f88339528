import { memo } from 'react';
import type { JobDetail } from '../../../sync/engine-types';
import { DocumentLinks } from './DocumentLinks';
import { EarlierVisitsCard } from './EarlierVisitsCard';
import { JobBadges } from './JobBadges';
import { SiteCard } from './SiteCard';
import { WorkCard } from './WorkCard';

export const JobInformation = memo(function JobInformation({ detail }: { detail: JobDetail }) {
  const { job } = detail;
  return (
    <>
      <JobBadges job={job} />
      <SiteCard job={job} />
      <WorkCard job={job} />
      <EarlierVisitsCard reports={job.earlierReports} />
      <DocumentLinks detail={detail} />
    </>
  );
});
