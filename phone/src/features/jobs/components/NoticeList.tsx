import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { TapGuard } from '../../../components/TapGuard';
import { Text } from '../../../components/Text';
import { useNotices } from '../../../queries/hooks';
import type { Notice } from '../../../sync/engine-types';
import { getRecordTitle } from '../../queue/site-record';
import { useDismissNotice } from '../hooks/use-dismiss-notice';

function NoticeBanner({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const dismissNotice = useDismissNotice();
  const isRejection = notice.type === 'item_rejected';
  return (
    <Banner
      tone={isRejection ? 'danger' : 'time'}
      message={isRejection ? t(`queue.rejection.${notice.reason}`) : t('jobs.notices.removed')}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {isRejection && <Text variant="strong">{getRecordTitle(notice.item, t)}</Text>}
          <Text>
            {notice.job.reference} · {notice.job.street}
          </Text>
        </View>
        <Button
          variant="outline"
          size="medium"
          className="min-w-16"
          label={t('jobs.notices.dismiss')}
          onPress={() => dismissNotice(notice.id)}
        />
      </View>
    </Banner>
  );
}

/** Rejections and removed jobs. `EmergencyBanner` shows the emergencies. */
export function NoticeList({ className }: { className?: string }) {
  const notices = useNotices().data?.filter(({ type }) => type !== 'new_emergency') ?? [];
  if (notices.length === 0) return null;
  return (
    <View className={className}>
      <TapGuard resetKey={String(notices.length)}>
        {notices.map((notice) => (
          <NoticeBanner key={notice.id} notice={notice} />
        ))}
      </TapGuard>
    </View>
  );
}
