import { addDays } from '@glazeday/domain/calendar';
import { selectDayJobs } from '@glazeday/domain/day-order';
import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../../components/BrandMark';
import { CardList } from '../../../components/CardList';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';
import { useEngineState, useJobs, useNotices } from '../../../queries/hooks';
import { useEngine } from '../../../root/app-context';
import type { LocalJob } from '../../../sync/engine-types';
import { StatusPanel } from '../../queue/components/StatusPanel';
import { EmergencyBanner } from '../components/EmergencyBanner';
import { JobCard } from '../components/JobCard';
import { NoticeBanner } from '../components/NoticeBanner';
import { TodayPlaceholder } from '../components/TodayPlaceholder';
import { TomorrowSection } from '../components/TomorrowSection';
import { findNoticeGroup } from '../notices';

function renderJob({ item }: { item: LocalJob }) {
  return <JobCard job={item} />;
}

export function TodayScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const engine = useEngine();
  const today = useEngineState((state) => state.today);
  const installerName = useEngineState((state) => state.profile?.installerName);
  const jobs = useJobs().data ?? [];
  const noticeGroup = findNoticeGroup(useNotices().data ?? []);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshJobs() {
    setIsRefreshing(true);
    void engine.syncNow().then(() => setIsRefreshing(false));
  }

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
      <CardList
        data={selectDayJobs(jobs, today)}
        keyExtractor={(job) => job.id}
        renderItem={renderJob}
        refreshing={isRefreshing}
        onRefresh={refreshJobs}
        ListEmptyComponent={TodayPlaceholder}
        ListFooterComponent={<TomorrowSection jobs={jobs} date={addDays(today, 1)} />}
      />
    </Screen>
  );
}
