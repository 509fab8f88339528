import { router, useIsFocused } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../../components/BrandMark';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';
import { useEngineState, useJobs, useNotices } from '../../../queries/hooks';
import { StatusPanel } from '../../queue/components/StatusPanel';
import { EmergencyBanner } from '../components/EmergencyBanner';
import { NoticeBanner } from '../components/NoticeBanner';
import { TodayList } from '../components/TodayList';
import { findNoticeGroup } from '../notices';

export function TodayScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useEngineState((state) => state.today);
  const installerName = useEngineState((state) => state.profile?.installerName);
  const isFocused = useIsFocused();
  const jobs = useJobs().data;
  // While another screen covers the list, its render must not delay that screen's.
  const deferredJobs = useDeferredValue(jobs);
  const noticeGroup = findNoticeGroup(useNotices().data ?? []);

  return (
    <Screen
      isScrollable={false}
      title={t('jobs.today')}
      subtitle={installerName}
      leading={<BrandMark />}
      trailing={
        <IconButton
          isOnChrome
          icon={UserRound}
          label={t('account.title')}
          onPress={() => router.navigate('/account')}
        />
      }
      panel={
        <>
          <StatusPanel>
            <Text variant="heading" color="on-chrome">
              {formatDay(today)}
            </Text>
          </StatusPanel>
          <EmergencyBanner />
        </>
      }
      footer={noticeGroup && <NoticeBanner {...noticeGroup} />}
    >
      <TodayList jobs={isFocused ? jobs : deferredJobs} />
    </Screen>
  );
}
