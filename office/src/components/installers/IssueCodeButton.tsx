import type { Installer } from '@glazeday/domain/people';
import { KeyRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { Button } from '../ui/Button';
import { IssuedCodeDialog } from './IssuedCodeDialog';

export function IssueCodeButton({ installer }: { installer: Installer }) {
  const { t } = useTranslation();
  const issueCode = useOfficeCommand('issueActivationCode');
  return (
    <>
      <Button
        variant="secondary"
        size="sm"
        icon={KeyRound}
        aria-label={t('installers.code.issueLabel', { name: installer.displayName })}
        isPending={issueCode.isPending}
        onClick={() => issueCode.mutate({ installerId: installer.id })}
      >
        {t('installers.code.issue')}
      </Button>
      {issueCode.data && (
        <IssuedCodeDialog
          installer={installer}
          issuedCode={issueCode.data}
          onClose={issueCode.reset}
        />
      )}
    </>
  );
}
