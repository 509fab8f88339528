import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import type { useSaveSignature } from '../hooks/use-save-signature';
import type { SignatureFormValues } from '../signature-form';

interface SaveSignatureButtonProps {
  mutation: ReturnType<typeof useSaveSignature>;
  /** Called when the empty pad is the form's only error. */
  onSignatureMissing: () => void;
}

/** Shows the pad's error too, because the pad may be scrolled out of view. */
export function SaveSignatureButton({ mutation, onSignatureMissing }: SaveSignatureButtonProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useFormContext<SignatureFormValues>();
  const { errors, isSubmitting } = useFormState({ control });
  const submitForm = handleSubmit(
    (values) => mutation.mutate(values),
    (fieldErrors) => {
      if (Object.keys(fieldErrors).every((name) => name === 'strokes')) onSignatureMissing();
    },
  );

  return (
    <>
      {errors.strokes && <Banner message={t('signature.pad.required')} />}
      {mutation.isError && <Banner message={t('common.saveFailed')} />}
      {mutation.data === 'unknown_job' && <Banner message={t('photos.problem.unknown_job')} />}
      <Button
        label={t('signature.save')}
        isBusy={isSubmitting || mutation.isPending || mutation.data === 'queued'}
        onPress={() => void submitForm()}
      />
    </>
  );
}
