import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { SyncStatePill } from '../../../components/SyncStatePill';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';
import type { QueueEntry } from '../../../sync/engine-types';
import { getRecordTime, getRecordTitle } from '../site-record';

function getExplanation({ record, rejectionReason, waitReason }: QueueEntry, t: TFunction): string {
  if (rejectionReason) return t(`queue.rejection.${rejectionReason}`);
  if (record.syncState === 'sending') return t('queue.wait.sending');
  return t(`queue.wait.${waitReason ?? 'next'}`);
}

export function QueueEntryCard({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Card testID="queue-entry">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <SyncStatePill syncState={entry.record.syncState} />
        <Text color="ink-muted">{formatDateTime(getRecordTime(entry))}</Text>
      </View>
      <View>
        <Text variant="heading">{getRecordTitle(entry, t)}</Text>
        <Text color="ink-muted">
          {entry.job.reference} · {entry.job.street}
        </Text>
      </View>
      <View className="border-t border-line pt-3">
        <Text color={entry.rejectionReason ? 'danger' : 'ink'}>{getExplanation(entry, t)}</Text>
        <Text color="ink-muted">{t('queue.attempts', { count: entry.attempts })}</Text>
      </View>
    </Card>
  );
}
