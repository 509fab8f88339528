import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/LoadingState';
import { Screen } from '../../../components/Screen';
import { useJobDetail } from '../../../queries/hooks';
import type { JobDetail } from '../../../sync/engine-types';

interface JobLoaderProps {
  jobId: string;
  /** The title of the loading, error and missing-job screens. */
  title: string;
  children: (detail: JobDetail) => ReactNode;
}

export function JobLoader({ jobId, title, children }: JobLoaderProps) {
  const { t } = useTranslation();
  const { data: detail, status, refetch } = useJobDetail(jobId);
  if (detail) return children(detail);

  return (
    <Screen title={title}>
      {status === 'pending' && <LoadingState />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && (
        <EmptyState
          icon={CalendarX}
          tone="time"
          title={t('jobs.missing.title')}
          message={t('jobs.missing.message')}
        >
          <Button label={t('common.backToToday')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}
