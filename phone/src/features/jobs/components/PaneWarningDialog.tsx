import type { Pane } from '@glazeday/domain/pane';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { formatPaneSize, getPaneWarning } from '../panes';

interface PaneWarningDialogProps {
  panes: Pane[];
  onConfirm: () => void;
  onCancel: () => void;
}

export function PaneWarningDialog({ panes, onConfirm, onCancel }: PaneWarningDialogProps) {
  const { t } = useTranslation();
  const questions = panes.flatMap((pane) => {
    const warning = getPaneWarning(pane);
    const values = { position: pane.position, size: formatPaneSize(pane) };
    return warning ? t(`steps.paneWarning.${warning}`, values) : [];
  });
  return (
    <ConfirmDialog
      isOpen
      isCancelPreferred
      title={t('steps.paneWarning.title')}
      message={questions.join('\n\n')}
      confirmLabel={t('steps.paneWarning.confirm')}
      cancelLabel={t('steps.paneWarning.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
