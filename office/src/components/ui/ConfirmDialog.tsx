import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'footer' | 'role'> {
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'primary' | 'danger';
  isPending?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  variant,
  isPending,
  isConfirmDisabled,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      role="alertdialog"
      footer={
        <>
          <Button variant="secondary" onClick={() => dialogProps.onClose()}>
            {cancelLabel ?? t('common.actions.cancel')}
          </Button>
          <Button
            variant={variant}
            isPending={isPending}
            disabled={isConfirmDisabled}
            onClick={() => onConfirm()}
          >
            {confirmLabel}
          </Button>
        </>
      }
    />
  );
}
