import type { Requirement } from '@glazeday/domain/step-rules';
import { Banner } from '../../../components/Banner';
import type { JobDetail } from '../../../sync/engine-types';
import { useStepFlow } from '../hooks/use-step-flow';
import { NoActionsMessage } from './NoActionsMessage';
import { StepButtons } from './StepButtons';
import { StepSheets } from './StepSheets';

interface StepActionsProps {
  detail: JobDetail;
  /** Hides the steps that lack this requirement. */
  excludedRequirement?: Requirement;
  onReported?: () => void;
}

/** The job's allowed steps with their sheets, as one block. */
export function StepActions({ detail, excludedRequirement, onReported }: StepActionsProps) {
  const flow = useStepFlow(onReported);
  const steps = detail.allowedSteps.filter(({ missing }) =>
    missing.every((requirement) => requirement !== excludedRequirement),
  );
  return (
    <>
      {flow.errorMessage !== null && <Banner message={flow.errorMessage} />}
      {steps.length > 0 ? (
        <StepButtons job={detail.job} steps={steps} flow={flow} variant="outline" />
      ) : (
        <NoActionsMessage />
      )}
      <StepSheets flow={flow} />
    </>
  );
}
