import { formatSlot } from '@glazeday/domain/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { TapGuard } from '../../../components/TapGuard';
import { Text } from '../../../components/Text';
import { useNotices } from '../../../queries/hooks';
import type { JobDetail, LocalJob } from '../../../sync/engine-types';
import { StatusPanel } from '../../queue/components/StatusPanel';
import { CallOfficeButton } from '../components/CallOfficeButton';
import { DocumentLinks } from '../components/DocumentLinks';
import { EarlierVisitsCard } from '../components/EarlierVisitsCard';
import { EmergencyBanner } from '../components/EmergencyBanner';
import { HistoryCard } from '../components/HistoryCard';
import { JobBadges } from '../components/JobBadges';
import { JobLoader } from '../components/JobLoader';
import { NoActionsMessage } from '../components/NoActionsMessage';
import { NoticeBanner } from '../components/NoticeBanner';
import { SiteCard } from '../components/SiteCard';
import { StatusPill } from '../components/StatusPill';
import { StepButtons } from '../components/StepButtons';
import { StepSheets } from '../components/StepSheets';
import { WorkCard } from '../components/WorkCard';
import { useMarkJobOpened } from '../hooks/use-mark-job-opened';
import { useStepFlow, type StepFlow } from '../hooks/use-step-flow';
import { findNoticeGroup } from '../notices';

interface JobViewProps {
  detail: JobDetail;
  flow: StepFlow;
}

function JobStatusPanel({ job }: { job: LocalJob }) {
  return (
    <>
      <StatusPanel>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Text variant="heading" color="on-chrome">
            {formatSlot(job)}
          </Text>
          <StatusPill status={job.status} />
        </View>
      </StatusPanel>
      <EmergencyBanner />
    </>
  );
}

function JobFooter({ detail: { job, allowedSteps }, flow }: JobViewProps) {
  const notices = useNotices().data ?? [];
  const noticeGroup = findNoticeGroup(notices.filter((notice) => notice.job.id === job.id));
  if (noticeGroup) return <NoticeBanner {...noticeGroup} />;

  return (
    <>
      {flow.errorMessage !== null && <Banner message={flow.errorMessage} />}
      {allowedSteps.length > 0 ? (
        <StepButtons job={job} steps={allowedSteps.slice(0, 1)} flow={flow} variant="primary" />
      ) : (
        <>
          <NoActionsMessage />
          <TapGuard>
            <CallOfficeButton />
          </TapGuard>
        </>
      )}
    </>
  );
}

function JobView({ detail, flow }: JobViewProps) {
  const { t } = useTranslation();
  const { job } = detail;
  const otherSteps = detail.allowedSteps.slice(1);
  return (
    <Screen
      title={t('jobs.detail.title', { reference: job.reference })}
      panel={<JobStatusPanel job={job} />}
      footer={<JobFooter detail={detail} flow={flow} />}
    >
      <JobBadges job={job} />
      <SiteCard job={job} />
      <WorkCard job={job} />
      <EarlierVisitsCard reports={job.earlierReports} />
      <DocumentLinks detail={detail} />
      {otherSteps.length > 0 && (
        <Card label={t('steps.other')}>
          <StepButtons job={job} steps={otherSteps} flow={flow} variant="outline" />
        </Card>
      )}
      <HistoryCard detail={detail} />
    </Screen>
  );
}

export function JobDetailScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const flow = useStepFlow();
  useMarkJobOpened(jobId);
  return (
    <>
      {/* The sheet's `accessibilityViewIsModal` has no effect on Android. */}
      <View
        collapsable={false}
        importantForAccessibility={flow.sheetStep ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        <JobLoader jobId={jobId} title={t('jobs.detail.fallbackTitle')}>
          {(detail) => <JobView detail={detail} flow={flow} />}
        </JobLoader>
      </View>
      {/* Outside the loader, so that typed text survives if the office removes the job. */}
      <StepSheets flow={flow} />
    </>
  );
}
