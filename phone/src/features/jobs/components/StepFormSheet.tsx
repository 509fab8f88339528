import { MAX_NOTE_LENGTH, type StepDetails } from '@glazeday/domain/feedback';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useReportStep } from '../hooks/use-report-step';
import type { SelectedStep } from '../hooks/use-step-flow';
import { getPaneWarning } from '../panes';
import { createStepFormSchema } from '../step-form';
import { PaneFields } from './PaneFields';
import { PaneWarningDialog } from './PaneWarningDialog';
import { ProposedDateField } from './ProposedDateField';

interface StepFormSheetProps extends SelectedStep {
  onClose: () => void;
  onReported: () => void;
}

export function StepFormSheet({ job, rule, onClose, onReported }: StepFormSheetProps) {
  const { t } = useTranslation();
  const { step, requiresNote } = rule;
  const { reportStep, isPending, errorMessage } = useReportStep(onReported);
  const [unconfirmedDetails, setUnconfirmedDetails] = useState<StepDetails | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createStepFormSchema(requiresNote)),
    defaultValues: { note: '', proposedDate: null, panes: [] },
  });

  function sendDetails(details: StepDetails) {
    setUnconfirmedDetails(null);
    reportStep({ job, step, details });
  }

  const submitForm = handleSubmit((details) => {
    if (details.panes.some(getPaneWarning)) setUnconfirmedDetails(details);
    else sendDetails(details);
  });

  return (
    <>
      <Sheet title={t(`jobs.step.${step}`)} hasUnsavedInput={formState.isDirty} onClose={onClose}>
        {step === 'follow_up' && <ProposedDateField control={control} />}
        {step === 'measure_differs' && <PaneFields control={control} />}
        <TextField
          multiline
          control={control}
          name="note"
          label={t(requiresNote ? 'steps.requiredNote' : 'steps.optionalNote')}
          characterLimit={MAX_NOTE_LENGTH}
        />
        {errorMessage !== null && <Banner message={errorMessage} />}
        <Button label={t('steps.send')} isBusy={isPending} onPress={() => void submitForm()} />
      </Sheet>
      {unconfirmedDetails && (
        <PaneWarningDialog
          panes={unconfirmedDetails.panes}
          onConfirm={() => sendDetails(unconfirmedDetails)}
          onCancel={() => setUnconfirmedDetails(null)}
        />
      )}
    </>
  );
}
