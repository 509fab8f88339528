import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/LoadingState';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';
import { useEngineState, useQueue, useSyncNow } from '../../../queries/hooks';
import { QueueEntryCard } from '../components/QueueEntryCard';
import { useSyncStatus } from '../hooks/use-sync-status';

function QueuePlaceholder({ queue }: { queue: ReturnType<typeof useQueue> }) {
  const { t } = useTranslation();
  if (queue.isError) return <ErrorState onRetry={queue.refetch} />;
  if (queue.isPending) return <LoadingState />;
  return (
    <EmptyState
      icon={CloudCheck}
      tone="done"
      title={t('queue.empty.title')}
      message={t('queue.empty.message')}
    />
  );
}

function RetryFooter() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const lastSyncedAt = useEngineState((state) => state.lastSyncedAt);
  const sync = useSyncNow();
  return (
    <>
      {lastSyncedAt !== null && (
        <Text color="ink-muted" className="text-center">
          {t('queue.lastSynced', { time: formatDateTime(lastSyncedAt) })}
        </Text>
      )}
      <Button
        icon={RefreshCw}
        label={t('queue.retry')}
        isBusy={sync.isPending}
        onPress={() => sync.mutate()}
      />
    </>
  );
}

export function QueueScreen() {
  const { t } = useTranslation();
  const queue = useQueue();
  const syncStatus = useSyncStatus();
  return (
    <Screen
      title={t('queue.title')}
      subtitle={syncStatus.label}
      isScrollable={false}
      footer={<RetryFooter />}
    >
      <CardList
        data={queue.data}
        keyExtractor={(entry) => entry.record.id}
        renderItem={({ item }) => <QueueEntryCard entry={item} />}
        ListEmptyComponent={<QueuePlaceholder queue={queue} />}
      />
    </Screen>
  );
}
