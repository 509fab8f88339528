import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { TapGuard } from '../../../components/TapGuard';
import { Text } from '../../../components/Text';
import { getRecordTitle } from '../../queue/site-record';
import { useDismissNotice } from '../hooks/use-dismiss-notice';
import type { NoticeGroup } from '../notices';

/** Fills a screen's footer, where it cannot scroll out of view, until it is dismissed. */
export function NoticeBanner({ first, notices }: NoticeGroup) {
  const { t } = useTranslation();
  const dismissNotice = useDismissNotice();
  const isRejection = first.type === 'item_rejected';
  const itemTitles = new Set(
    notices.flatMap((notice) =>
      notice.type === 'item_rejected' ? getRecordTitle(notice.item, t) : [],
    ),
  );

  return (
    <Banner
      tone={isRejection ? 'danger' : 'time'}
      message={isRejection ? t(`queue.rejection.${first.reason}`) : t('jobs.notices.removed')}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {isRejection && (
            <Text variant="strong" numberOfLines={2}>
              {[...itemTitles].join(', ')}
            </Text>
          )}
          <Text numberOfLines={2}>
            {first.job.reference} · {first.job.street}
          </Text>
        </View>
        <TapGuard resetKey={first.id}>
          <Button
            variant="outline"
            size="medium"
            className="min-w-16"
            label={t('jobs.notices.dismiss')}
            onPress={() => notices.forEach(({ id }) => dismissNotice(id))}
          />
        </TapGuard>
      </View>
    </Banner>
  );
}
