import type { StepFlow } from '../hooks/use-step-flow';
import { MissingDocumentsSheet } from './MissingDocumentsSheet';
import { StepFormSheet } from './StepFormSheet';

export function StepSheets({ flow }: { flow: StepFlow }) {
  const { sheetStep, closeSheet, finishSheet } = flow;
  if (!sheetStep) return null;
  if (sheetStep.missing.some((requirement) => requirement !== 'note')) {
    return <MissingDocumentsSheet {...sheetStep} onClose={closeSheet} />;
  }
  return (
    <StepFormSheet
      key={sheetStep.rule.id}
      {...sheetStep}
      onClose={closeSheet}
      onReported={finishSheet}
    />
  );
}
