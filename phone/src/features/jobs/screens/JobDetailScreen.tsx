import { formatSlot } from '@glazeday/domain/calendar';
import { useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import type { ScrollHandle } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import type { JobDetail, LocalJob } from '../../../sync/engine-types';
import { StatusPanel } from '../../queue/components/StatusPanel';
import { EmergencyBanner } from '../components/EmergencyBanner';
import { HistoryCard } from '../components/HistoryCard';
import { JobFooter } from '../components/JobFooter';
import { JobInformation } from '../components/JobInformation';
import { JobLoader } from '../components/JobLoader';
import { StatusPill } from '../components/StatusPill';
import { StepButtons } from '../components/StepButtons';
import { StepSheets } from '../components/StepSheets';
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
  // After a tap, the status and the step buttons are drawn before the cards.
  const deferredDetail = useDeferredValue(detail);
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
      <JobInformation detail={deferredDetail} />
      {otherSteps.length > 0 && (
        <Card ref={otherStepsRef} label={t('steps.other')}>
          <StepButtons job={job} steps={otherSteps} flow={flow} variant="outline" />
        </Card>
      )}
      <HistoryCard detail={deferredDetail} />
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
