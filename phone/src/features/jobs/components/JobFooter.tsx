import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { TapGuard } from '../../../components/TapGuard';
import { useNotices } from '../../../queries/hooks';
import type { JobDetail } from '../../../sync/engine-types';
import type { StepFlow } from '../hooks/use-step-flow';
import { findNoticeGroup } from '../notices';
import { CallOfficeButton } from './CallOfficeButton';
import { NoActionsMessage } from './NoActionsMessage';
import { NoticeBanner } from './NoticeBanner';
import { StepButtons } from './StepButtons';

interface JobFooterProps {
  detail: JobDetail;
  flow: StepFlow;
  onShowOtherSteps: () => void;
}

export function JobFooter({
  detail: { job, allowedSteps },
  flow,
  onShowOtherSteps,
}: JobFooterProps) {
  const { t } = useTranslation();
  const notices = useNotices().data ?? [];
  const noticeGroup = findNoticeGroup(notices.filter((notice) => notice.job.id === job.id));
  if (noticeGroup) return <NoticeBanner {...noticeGroup} />;

  return (
    <>
      {flow.errorMessage !== null && <Banner message={flow.errorMessage} />}
      {allowedSteps.length > 0 ? (
        <View className="flex-row gap-2">
          <View className="flex-1">
            <StepButtons job={job} steps={allowedSteps.slice(0, 1)} flow={flow} variant="primary" />
          </View>
          {allowedSteps.length > 1 && (
            <Button
              variant="outline"
              className="min-w-20"
              label={t('steps.more')}
              onPress={onShowOtherSteps}
            />
          )}
        </View>
      ) : (
        <>
          <NoActionsMessage />
          <TapGuard className="flex-row items-center gap-2">
            <CallOfficeButton className="shrink grow" />
            <Button
              size="medium"
              className="shrink grow"
              label={t('common.backToToday')}
              onPress={() => router.dismissTo('/')}
            />
          </TapGuard>
        </>
      )}
    </>
  );
}
