import { formatSlot } from '@glazeday/domain/calendar';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import type { ScrollHandle } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import type { JobDetail, LocalJob } from '../../../sync/engine-types';
import { StatusPanel } from '../../queue/components/StatusPanel';
import { DocumentLinks } from '../components/DocumentLinks';
import { EarlierVisitsCard } from '../components/EarlierVisitsCard';
import { EmergencyBanner } from '../components/EmergencyBanner';
import { HistoryCard } from '../components/HistoryCard';
import { JobBadges } from '../components/JobBadges';
import { JobFooter } from '../components/JobFooter';
import { JobLoader } from '../components/JobLoader';
import { SiteCard } from '../components/SiteCard';
import { StatusPill } from '../components/StatusPill';
import { StepButtons } from '../components/StepButtons';
import { StepSheets } from '../components/StepSheets';
import { WorkCard } from '../components/WorkCard';
import { useMarkJobOpened } from '../hooks/use-mark-job-opened';
import { useStepFlow, type StepFlow } from '../hooks/use-step-flow';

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

function JobView({ detail, flow }: JobViewProps) {
  const { t } = useTranslation();
  const { job } = detail;
  const otherSteps = detail.allowedSteps.slice(1);
  const scrollRef = useRef<ScrollHandle>(null);
  const otherStepsRef = useRef<View>(null);

  function showOtherSteps() {
    scrollRef.current?.scrollToView(otherStepsRef.current);
  }

  return (
    <Screen
      title={t('jobs.detail.title', { reference: job.reference })}
      panel={<JobStatusPanel job={job} />}
      footer={<JobFooter detail={detail} flow={flow} onShowOtherSteps={showOtherSteps} />}
      scrollRef={scrollRef}
    >
      <JobBadges job={job} />
      <SiteCard job={job} />
      <WorkCard job={job} />
      <EarlierVisitsCard reports={job.earlierReports} />
      <DocumentLinks detail={detail} />
      {otherSteps.length > 0 && (
        <Card ref={otherStepsRef} label={t('steps.other')}>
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
