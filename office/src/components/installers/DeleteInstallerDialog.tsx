import type { Installer } from '@glazeday/domain/people';
import { useTranslation } from 'react-i18next';
import { useOpenJobs } from '../../hooks/use-job-list';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { useDevices } from '../../hooks/use-people';
import { showToast } from '../../services/toasts';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { OpenJobList } from './OpenJobList';

interface DeleteInstallerDialogProps {
  installer: Installer;
  onClose: () => void;
}

export function DeleteInstallerDialog({ installer, onClose }: DeleteInstallerDialogProps) {
  const { t } = useTranslation();
  const openJobs = useOpenJobs(installer.id);
  const hasOpenJobs = Boolean(openJobs.jobs?.length);
  const unsentCount = (useDevices().data ?? [])
    .filter((device) => device.installerId === installer.id && device.state !== 'locked')
    .reduce((sum, device) => sum + device.unsentCount, 0);
  const deleteInstaller = useOfficeCommand('deleteInstaller', {
    onSuccess() {
      showToast(t('installers.deletion.success'));
      onClose();
    },
  });

  return (
    <ConfirmDialog
      title={t('installers.deletion.title', { name: installer.displayName })}
      description={t('installers.deletion.description')}
      confirmLabel={t('installers.deletion.confirm')}
      variant="danger"
      isPending={deleteInstaller.isPending}
      isConfirmDisabled={hasOpenJobs}
      onConfirm={() => deleteInstaller.mutate({ installerId: installer.id })}
      onClose={onClose}
    >
      <ul className="list-disc space-y-1 pl-5">
        <li>{t('installers.deletion.effects.devices')}</li>
        <li>{t('installers.deletion.effects.details')}</li>
        <li>{t('installers.deletion.effects.jobs')}</li>
      </ul>
      {unsentCount > 0 && (
        <Notice tone="danger" title={t('installers.deletion.unsent', { count: unsentCount })} />
      )}
      {hasOpenJobs && (
        <>
          <Notice tone="time" title={t('common.refusal.installer_has_open_jobs')} />
          <OpenJobList installerId={installer.id} openJobs={openJobs} />
        </>
      )}
    </ConfirmDialog>
  );
}
