import type { Installer } from '@glazeday/domain/people';
import { formatPhoneNumber } from '@glazeday/domain/phone-number';
import { HardHat, Pencil, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useInstallers } from '../../hooks/use-company';
import { useDevices } from '../../hooks/use-people';
import { IconButton } from '../ui/Button';
import { DataTable, type Column } from '../ui/DataTable';
import { Pill } from '../ui/Pills';
import { EmptyState } from '../ui/States';
import { DeviceList } from './DeviceList';
import { IssueCodeButton } from './IssueCodeButton';

interface InstallerTableProps {
  onEdit: (installer: Installer) => void;
  onDelete: (installer: Installer) => void;
}

export function InstallerTable({ onEdit, onDelete }: InstallerTableProps) {
  const { t } = useTranslation();
  const installers = useInstallers();
  const devices = useDevices();

  const columns: Column<Installer>[] = [
    {
      id: 'installer',
      header: t('installers.columns.installer'),
      className: 'w-1/4 min-w-56 wrap-anywhere',
      renderCell: (installer) => <InstallerSummary installer={installer} />,
    },
    {
      id: 'devices',
      header: t('installers.columns.devices'),
      className: 'min-w-96',
      renderCell: ({ id }) => (
        <DeviceList devices={devices.data?.filter((device) => device.installerId === id) ?? []} />
      ),
    },
    {
      id: 'actions',
      header: t('installers.columns.actions'),
      isHeaderHidden: true,
      className: 'w-0',
      renderCell: (installer) => (
        <div className="flex justify-end gap-1">
          {installer.active && <IssueCodeButton installer={installer} />}
          <IconButton
            label={t('installers.form.editTitle', { name: installer.displayName })}
            icon={Pencil}
            size="sm"
            onClick={() => onEdit(installer)}
          />
          <IconButton
            label={t('installers.deletion.open', { name: installer.displayName })}
            icon={Trash2}
            size="sm"
            onClick={() => onDelete(installer)}
          />
        </div>
      ),
    },
  ];

  return (
    <DataTable
      label={t('installers.title')}
      columns={columns}
      rows={devices.data && installers.data?.filter((installer) => !installer.deletedAt)}
      getRowId={(installer) => installer.id}
      error={installers.error ?? devices.error}
      onRetry={() => Promise.all([installers.refetch(), devices.refetch()])}
      empty={
        <EmptyState
          icon={HardHat}
          title={t('installers.empty.title')}
          description={t('installers.empty.description')}
        />
      }
    />
  );
}

function InstallerSummary({ installer }: { installer: Installer }) {
  const { t } = useTranslation();
  return (
    <>
      <p className="flex flex-wrap items-center gap-x-2 font-semibold">
        {installer.displayName}
        {!installer.active && <Pill>{t('installers.inactive')}</Pill>}
      </p>
      <div className="text-xs text-ink-muted">
        {installer.email && <p>{installer.email}</p>}
        {installer.mobile && <p>{formatPhoneNumber(installer.mobile)}</p>}
      </div>
    </>
  );
}
