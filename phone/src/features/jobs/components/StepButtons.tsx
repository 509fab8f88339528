import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TapGuard } from '../../../components/TapGuard';
import type { AllowedStep, LocalJob } from '../../../sync/engine-types';
import type { StepFlow } from '../hooks/use-step-flow';
import { STEP_ICONS } from '../step-icons';

interface StepButtonsProps {
  job: LocalJob;
  steps: AllowedStep[];
  flow: StepFlow;
  variant: 'primary' | 'outline';
}

export function StepButtons({ job, steps, flow, variant }: StepButtonsProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return (
    <TapGuard resetKey={`${job.status} ${flow.submittedAt} ${isFocused}`}>
      {steps.map(({ rule, missing }) => (
        <Button
          key={rule.id}
          variant={variant}
          icon={STEP_ICONS[rule.step]}
          label={t(`jobs.step.${rule.step}`)}
          onPress={() => flow.selectStep({ job, rule, missing })}
        />
      ))}
    </TapGuard>
  );
}
