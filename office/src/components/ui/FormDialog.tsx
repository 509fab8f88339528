import { useId, useState, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { DiscardDialog } from './DiscardDialog';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormDialogProps extends Omit<DialogProps, 'footer' | 'role'> {
  submitLabel: string;
  cancelLabel?: string;
  submitVariant?: 'primary' | 'danger';
  /** Whether closing the dialog would drop input. */
  isDirty: boolean;
  isPending: boolean;
  onSubmit: (event: SyntheticEvent) => unknown;
}

export function FormDialog({
  submitLabel,
  cancelLabel,
  submitVariant,
  isDirty,
  isPending,
  onSubmit,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps) {
  const { t } = useTranslation();
  const formId = useId();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  function handleSubmit(event: SyntheticEvent) {
    event.preventDefault();
    if (!isPending) onSubmit(event);
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={requestClose}
      footer={
        <>
          <Button variant="secondary" onClick={requestClose}>
            {cancelLabel ?? t('common.actions.cancel')}
          </Button>
          <Button type="submit" form={formId} variant={submitVariant} isPending={isPending}>
            {submitLabel}
          </Button>
        </>
      }
    >
      <div>
        <form id={formId} noValidate className="space-y-4" onSubmit={handleSubmit}>
          {children}
        </form>
        {isDirty && !isPending && <UnsavedChangesGuard />}
        {isConfirmingDiscard && (
          <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
        )}
      </div>
    </Dialog>
  );
}
