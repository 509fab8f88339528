import { cx } from 'class-variance-authority';
import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SyncStatePill } from '../../../components/SyncStatePill';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';
import type { JobDetail } from '../../../sync/engine-types';
import { getRecordTime, getRecordTitle } from '../../queue/site-record';
import { buildHistory, type HistoryEntry } from '../history';
import { STEP_ICONS } from '../step-icons';
import { HistoryEntryContent } from './HistoryEntryContent';

const DOCUMENT_ICONS = { photo: Camera, signature: PenLine };

interface HistoryRowProps {
  entry: HistoryEntry;
  currentVisit: number;
  isLast: boolean;
}

function HistoryRow({ entry, currentVisit, isLast }: HistoryRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const icon =
    entry.kind === 'feedback' ? STEP_ICONS[entry.record.step] : DOCUMENT_ICONS[entry.kind];
  const captions = [
    formatDateTime(getRecordTime(entry)),
    entry.kind === 'feedback' && entry.record.source === 'watch' && t('jobs.history.fromWatch'),
    entry.record.visit < currentVisit && t('jobs.history.earlierVisit'),
  ];

  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View className="rounded-full bg-ground p-2">
          <Icon icon={icon} color="ink-muted" />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={cx('flex-1 gap-2', !isLast && 'pb-5')}>
        <View>
          <Text variant="strong">{getRecordTitle(entry, t, entry.photos.length)}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text color="ink-muted" className="shrink">
              {captions.filter(Boolean).join(' · ')}
            </Text>
            <SyncStatePill syncState={entry.record.syncState} />
          </View>
        </View>
        <HistoryEntryContent entry={entry} />
      </View>
    </View>
  );
}

/** The query cache keeps the identity of an unchanged record, while `entry` is always new. */
function areRowsEqual(previous: HistoryRowProps, next: HistoryRowProps): boolean {
  return (
    previous.entry.record === next.entry.record &&
    previous.entry.photos.length === next.entry.photos.length &&
    previous.currentVisit === next.currentVisit &&
    previous.isLast === next.isLast
  );
}

const MemoizedHistoryRow = memo(HistoryRow, areRowsEqual);

export const HistoryCard = memo(function HistoryCard({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation();
  const entries = buildHistory(detail);
  return (
    <Card label={t('jobs.history.title')}>
      {entries.length === 0 ? (
        <Text color="ink-muted">{t('jobs.history.empty')}</Text>
      ) : (
        <View role="list" aria-label={t('jobs.history.title')}>
          {entries.map((entry, index) => (
            <MemoizedHistoryRow
              key={entry.record.id}
              entry={entry}
              currentVisit={detail.job.visit}
              isLast={index === entries.length - 1}
            />
          ))}
        </View>
      )}
    </Card>
  );
});
