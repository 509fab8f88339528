import type { Device } from '@glazeday/domain/people';
import { useTranslation } from 'react-i18next';
import { useInstallerName } from '../../hooks/use-company';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenJobs } from '../../hooks/use-job-list';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { showToast } from '../../services/toasts';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { OpenJobList } from './OpenJobList';

interface LockDeviceDialogProps {
  device: Device;
  onClose: () => void;
}

export function LockDeviceDialog({ device, onClose }: LockDeviceDialogProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const getInstallerName = useInstallerName();
  const openJobs = useOpenJobs(device.installerId);
  const lockDevice = useOfficeCommand('lockDevice', {
    onSuccess() {
      showToast(t('installers.lock.success', { name: device.name }));
      onClose();
    },
  });

  return (
    <ConfirmDialog
      title={t('installers.lock.title', { name: device.name })}
      description={t('installers.lock.description', {
        installer: getInstallerName(device.installerId),
      })}
      confirmLabel={t('installers.lock.confirm')}
      variant="danger"
      isPending={lockDevice.isPending}
      onConfirm={() => lockDevice.mutate({ deviceId: device.id })}
      onClose={onClose}
    >
      <dl className="grid grid-cols-2 gap-4">
        <div>
          <dt className="caps-label">{t('installers.lock.lastContact')}</dt>
          <dd className="mt-1">
            {device.lastContactAt
              ? formatDateTime(device.lastContactAt)
              : t('installers.devices.noContact')}
          </dd>
        </div>
        <div>
          <dt className="caps-label">{t('installers.lock.unsentCount')}</dt>
          <dd className="mt-1">{formatNumber(device.unsentCount)}</dd>
        </div>
      </dl>
      <Notice tone="danger" title={t('installers.lock.wipeTitle')}>
        {t('installers.lock.wipe')}
      </Notice>
      <OpenJobList installerId={device.installerId} openJobs={openJobs} />
    </ConfirmDialog>
  );
}
