import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/LoadingState';
import { useEngineState, useJobs, useSyncNow } from '../../../queries/hooks';

/** Explains why Today has no cards. Only a confirmed server answer counts as an empty day. */
export function TodayPlaceholder() {
  const { t } = useTranslation();
  const jobs = useJobs();
  const sync = useSyncNow();
  const isOffline = useEngineState((state) => state.isOffline);
  const hasPulledToday = useEngineState((state) => state.hasPulled && state.hasPulledToday);

  if (jobs.isError) return <ErrorState onRetry={jobs.refetch} />;
  if (jobs.data && hasPulledToday) {
    return (
      <EmptyState
        icon={CalendarCheck}
        title={t('jobs.empty.title')}
        message={t('jobs.empty.message')}
      />
    );
  }
  if (hasPulledToday || !isOffline) return <LoadingState />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="time"
      title={t('jobs.notLoaded.title')}
      message={t('jobs.notLoaded.message')}
    >
      <Button label={t('common.retry')} isBusy={sync.isPending} onPress={() => sync.mutate()} />
    </EmptyState>
  );
}
