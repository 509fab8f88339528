import { formatActivationCode } from '@glazeday/domain/activation-code';
import type { IssuedCode } from '@glazeday/domain/commands/people';
import type { Installer } from '@glazeday/domain/people';
import { formatPhoneNumber } from '@glazeday/domain/phone-number';
import { Copy } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { showErrorToast, showToast } from '../../services/toasts';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';

const DELIVERY_TONES = { email: 'done', sms: 'done', not_sent: 'action', failed: 'time' } as const;

interface IssuedCodeDialogProps {
  installer: Installer;
  issuedCode: IssuedCode;
  onClose: () => void;
}

export function IssuedCodeDialog({ installer, issuedCode, onClose }: IssuedCodeDialogProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { delivery, expiresAt } = issuedCode;
  const code = formatActivationCode(issuedCode.code);
  const recipient =
    delivery === 'sms' ? formatPhoneNumber(installer.mobile ?? '') : installer.email;

  function copyCode() {
    navigator.clipboard.writeText(code).then(
      () => showToast(t('installers.code.copied')),
      () => showErrorToast(t('installers.code.copyFailed')),
    );
  }

  return (
    <Dialog
      title={t('installers.code.title', { name: installer.displayName })}
      description={t('installers.code.description')}
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" icon={Copy} onClick={copyCode}>
            {t('installers.code.copy')}
          </Button>
          <Button onClick={onClose}>{t('installers.code.done')}</Button>
        </>
      }
    >
      <div className="surface-chrome space-y-2 rounded-xl px-4 py-6 text-center">
        <code className="block font-sans text-2xl font-semibold tracking-widest select-all sm:text-4xl">
          {code}
        </code>
        <p className="text-on-chrome-muted">
          {t('installers.code.validity', { time: formatDateTime(expiresAt) })}
        </p>
      </div>
      <Notice tone={DELIVERY_TONES[delivery]}>
        {t(`installers.code.delivery.${delivery}`, { recipient })}
      </Notice>
    </Dialog>
  );
}
