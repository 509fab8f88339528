import { formatSlot } from '@glazeday/domain/calendar';
import type { Job } from '@glazeday/domain/job';
import { formatPhoneNumber } from '@glazeday/domain/phone-number';
import { Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useInstallerName } from '../../hooks/use-company';
import { useFormatters } from '../../hooks/use-formatters';
import { IconButton } from '../ui/Button';
import type { Column } from '../ui/DataTable';
import { PriorityPill, StatusPill } from '../ui/Pills';

function renderLines(primaryText: string, secondaryText: string) {
  return (
    <>
      <p>{primaryText}</p>
      <p className="text-xs text-ink-muted">{secondaryText}</p>
    </>
  );
}

export function useJobColumns(onEdit: (job: Job) => void): Column<Job>[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getInstallerName = useInstallerName();

  return [
    {
      id: 'reference',
      header: t('jobForm.fields.reference'),
      className: 'min-w-28 wrap-anywhere',
      renderCell: (job) => (
        <div className="flex flex-col items-start gap-1">
          <Link to={`/jobs/${job.id}`} className="text-link after:absolute after:inset-0">
            {job.reference}
          </Link>
          <PriorityPill priority={job.priority} />
        </div>
      ),
    },
    {
      id: 'slot',
      header: t('jobList.columns.slot'),
      className: 'whitespace-nowrap',
      renderCell: (job) => renderLines(formatDate(job.date), formatSlot(job)),
    },
    {
      id: 'address',
      header: t('jobList.columns.address'),
      className: 'min-w-44 wrap-anywhere md:min-w-32',
      renderCell: (job) => renderLines(job.street, `${job.postcode} ${job.city}`),
    },
    {
      id: 'contact',
      header: t('jobList.columns.contact'),
      className: 'min-w-32 wrap-anywhere',
      renderCell: (job) => renderLines(job.contactName, formatPhoneNumber(job.contactPhone)),
    },
    {
      id: 'installer',
      header: t('jobForm.fields.installerId'),
      className: 'min-w-24 wrap-anywhere',
      renderCell: (job) => getInstallerName(job.installerId),
    },
    {
      id: 'status',
      header: t('jobList.columns.status'),
      renderCell: (job) => <StatusPill status={job.status} />,
    },
    {
      id: 'edit',
      header: t('common.actions.edit'),
      isHeaderHidden: true,
      className: 'w-0 max-xl:hidden',
      renderCell: (job) => (
        <IconButton
          label={t('jobForm.edit.title', { reference: job.reference })}
          icon={Pencil}
          size="sm"
          className="relative"
          onClick={() => onEdit(job)}
        />
      ),
    },
  ];
}
