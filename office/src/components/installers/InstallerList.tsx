import type { Device, Installer } from '@glazeday/domain/people';
import { formatPhoneNumber } from '@glazeday/domain/phone-number';
import { HardHat, Pencil, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useInstallers } from '../../hooks/use-company';
import { useDevices } from '../../hooks/use-people';
import { IconButton } from '../ui/Button';
import { Pill } from '../ui/Pills';
import { EmptyState, ErrorState, Skeleton } from '../ui/States';
import { DeviceList } from './DeviceList';
import { IssueCodeButton } from './IssueCodeButton';

const SKELETON_ROW_COUNT = 3;
const ROW_CLASSES =
  'grid grid-cols-1 items-center gap-x-6 gap-y-3 p-4 md:grid-cols-[minmax(0,1fr)_13.5rem] md:max-xl:*:nth-2:order-last md:max-xl:*:nth-2:col-span-2 xl:grid-cols-[minmax(0,1fr)_minmax(0,2fr)_13.5rem]';

interface InstallerActions {
  onEdit: (installer: Installer) => void;
  onDelete: (installer: Installer) => void;
}

/** The rows stack on a narrow screen, so that a lost phone can be locked from another phone. */
export function InstallerList(actions: InstallerActions) {
  const { t } = useTranslation();
  const installersQuery = useInstallers();
  const devicesQuery = useDevices();
  const installers = installersQuery.data?.filter((installer) => !installer.deletedAt);
  const devices = devicesQuery.data;

  if (installersQuery.isError) return <ErrorState onRetry={installersQuery.refetch} />;
  if (devicesQuery.isError) return <ErrorState onRetry={devicesQuery.refetch} />;
  if (!installers || !devices) return <InstallerListSkeleton />;
  if (installers.length === 0) {
    return (
      <EmptyState
        icon={HardHat}
        title={t('installers.empty.title')}
        description={t('installers.empty.description')}
      />
    );
  }
  return (
    <div className="divide-y">
      {installers.map((installer) => (
        <InstallerRow
          key={installer.id}
          installer={installer}
          devices={devices.filter((device) => device.installerId === installer.id)}
          {...actions}
        />
      ))}
    </div>
  );
}

interface InstallerRowProps extends InstallerActions {
  installer: Installer;
  devices: Device[];
}

function InstallerRow({ installer, devices, onEdit, onDelete }: InstallerRowProps) {
  const { t } = useTranslation();
  const name = installer.displayName;
  return (
    <article aria-label={name} className={ROW_CLASSES}>
      <div>
        <div className="flex flex-wrap items-center gap-x-2">
          <h2 className="min-w-0 text-base font-semibold">{name}</h2>
          {!installer.active && <Pill>{t('installers.inactive')}</Pill>}
        </div>
        {installer.email && <p className="text-ink-muted">{installer.email}</p>}
        {installer.mobile && (
          <p className="text-ink-muted">{formatPhoneNumber(installer.mobile)}</p>
        )}
      </div>
      <DeviceList devices={devices} />
      <div className="flex gap-1 md:justify-end">
        {installer.active && <IssueCodeButton installer={installer} />}
        <IconButton
          label={t('installers.form.editTitle', { name })}
          icon={Pencil}
          size="sm"
          onClick={() => onEdit(installer)}
        />
        <IconButton
          label={t('installers.deletion.open', { name })}
          icon={Trash2}
          size="sm"
          onClick={() => onDelete(installer)}
        />
      </div>
    </article>
  );
}

function InstallerListSkeleton() {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <div key={index} className={ROW_CLASSES}>
      <Skeleton className="h-10" />
      <Skeleton className="h-14" />
      <Skeleton className="h-8" />
    </div>
  ));
}
