import { addDays } from '@glazeday/domain/calendar';
import { selectDayJobs } from '@glazeday/domain/day-order';
import { memo, useState } from 'react';
import { CardList } from '../../../components/CardList';
import { useEngineState } from '../../../queries/hooks';
import { useEngine } from '../../../root/app-context';
import type { LocalJob } from '../../../sync/engine-types';
import { JobCard } from './JobCard';
import { TodayPlaceholder } from './TodayPlaceholder';
import { TomorrowSection } from './TomorrowSection';

function renderJob({ item }: { item: LocalJob }) {
  return <JobCard job={item} />;
}

export const TodayList = memo(function TodayList({ jobs = [] }: { jobs?: LocalJob[] }) {
  const engine = useEngine();
  const today = useEngineState((state) => state.today);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshJobs() {
    setIsRefreshing(true);
    void engine.syncNow().then(() => setIsRefreshing(false));
  }

  return (
    <CardList
      data={selectDayJobs(jobs, today)}
      keyExtractor={(job) => job.id}
      renderItem={renderJob}
      refreshing={isRefreshing}
      onRefresh={refreshJobs}
      ListEmptyComponent={TodayPlaceholder}
      ListFooterComponent={<TomorrowSection jobs={jobs} date={addDays(today, 1)} />}
    />
  );
});
