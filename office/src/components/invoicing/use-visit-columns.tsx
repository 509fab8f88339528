import { formatSlot } from '@glazeday/domain/calendar';
import { formatAddress } from '@glazeday/domain/job';
import { getVisitExportTime } from '@glazeday/domain/visits';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useInstallerName } from '../../hooks/use-company';
import { useFormatters } from '../../hooks/use-formatters';
import type { VisitRow } from '../../hooks/use-invoicing-visits';
import type { Column } from '../ui/DataTable';
import { PriorityPill, StatusPill } from '../ui/Pills';

function ExportState({ job, visit }: VisitRow) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const exportedAt = getVisitExportTime(job, visit.visit);
  if (!exportedAt) return <p className="text-ink-muted">{t('invoicing.state.never')}</p>;

  const hasChanged = job.unexportedVisits.includes(visit.visit);
  return (
    <>
      <p className={hasChanged ? 'font-medium text-time' : 'font-medium text-done'}>
        {t(hasChanged ? 'invoicing.state.changed' : 'invoicing.state.exported')}
      </p>
      <p className="text-ink-muted">{formatDateTime(exportedAt)}</p>
    </>
  );
}

export function useVisitColumns(): Column<VisitRow>[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getInstallerName = useInstallerName();
  return [
    {
      id: 'reference',
      header: t('invoicing.columns.reference'),
      className: 'min-w-28',
      renderCell: ({ job }) => (
        <div className="flex flex-wrap items-center gap-x-2 gap-y-1">
          <Link to={`/jobs/${job.id}`} className="text-link">
            {job.reference}
          </Link>
          <PriorityPill priority={job.priority} />
        </div>
      ),
    },
    {
      id: 'visit',
      header: t('invoicing.columns.visit'),
      className: 'whitespace-nowrap',
      renderCell: ({ visit }) => (
        <>
          <p>{formatDate(visit.date)}</p>
          <p className="text-ink-muted">{formatSlot(visit)}</p>
        </>
      ),
    },
    {
      id: 'customer',
      header: t('invoicing.columns.customer'),
      className: 'min-w-40 wrap-anywhere',
      renderCell: ({ job }) => (
        <>
          <p className="font-medium">{job.contactName}</p>
          <p className="text-ink-muted">{formatAddress(job)}</p>
        </>
      ),
    },
    {
      id: 'installer',
      header: t('invoicing.columns.installer'),
      className: 'min-w-24',
      renderCell: ({ visit }) => getInstallerName(visit.installerId),
    },
    {
      id: 'status',
      header: t('invoicing.columns.status'),
      renderCell: ({ visit }) => <StatusPill status={visit.status} />,
    },
    {
      id: 'export',
      header: t('invoicing.columns.export'),
      className: 'xl:whitespace-nowrap',
      renderCell: (row) => <ExportState {...row} />,
    },
  ];
}
