import type { Job } from '@glazeday/domain/job';
import type { Step } from '@glazeday/domain/statuses';
import { useState } from 'react';
import type { AllowedStep } from '../../../sync/engine-types';
import { useReportStep } from './use-report-step';

const STEPS_WITH_DETAILS: readonly Step[] = ['follow_up', 'measure_differs'];

export interface SelectedStep extends AllowedStep {
  job: Job;
}

/** Connects `StepButtons` with `StepSheets`: a tap either reports the step or opens a sheet. */
export function useStepFlow(onReported?: () => void) {
  const [sheetStep, setSheetStep] = useState<SelectedStep | null>(null);
  const { reportStep, submittedAt, errorMessage } = useReportStep(onReported);

  function selectStep(selected: SelectedStep) {
    const { job, rule, missing } = selected;
    if (missing.length > 0 || STEPS_WITH_DETAILS.includes(rule.step)) setSheetStep(selected);
    else reportStep({ job, step: rule.step });
  }

  function closeSheet() {
    // A sheet reports its dismissal after its animation, when the next one may already be open.
    setSheetStep((current) => (current === sheetStep ? null : current));
  }

  function finishSheet() {
    closeSheet();
    onReported?.();
  }

  return { sheetStep, submittedAt, errorMessage, selectStep, closeSheet, finishSheet };
}

export type StepFlow = ReturnType<typeof useStepFlow>;
