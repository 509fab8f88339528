import { sortJobs } from '@glazeday/domain/day-order';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionLabel } from '../../../components/Card';
import { useFormatters } from '../../../i18n/use-formatters';
import type { LocalJob } from '../../../sync/engine-types';
import { JobCard } from './JobCard';

export function TomorrowSection({ jobs, date }: { jobs: LocalJob[]; date: string }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const dayJobs = sortJobs(jobs.filter((job) => job.date === date));
  if (dayJobs.length === 0) return null;

  return (
    <View className="mt-8 gap-3">
      <SectionLabel>{`${t('jobs.tomorrow')} · ${formatDay(date)}`}</SectionLabel>
      {dayJobs.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
    </View>
  );
}
