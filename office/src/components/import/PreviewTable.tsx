import { formatSlot } from '@glazeday/domain/calendar';
import { formatAddress } from '@glazeday/domain/job';
import type { ResolvedRow } from '@glazeday/domain/job-import/resolve-installers';
import { formatPhoneNumber } from '@glazeday/domain/phone-number';
import { useTranslation } from 'react-i18next';
import { useInstallerName } from '../../hooks/use-company';
import { useFormatters } from '../../hooks/use-formatters';
import type { Column } from '../ui/DataTable';
import { IncrementalTable } from '../ui/IncrementalTable';
import { Pill, PriorityPill } from '../ui/Pills';

const INITIAL_ROW_COUNT = 25;

interface PreviewTableProps {
  rows: ResolvedRow[];
  /** Undefined until the server has compared `rows` with the stored jobs. */
  existingIndexes: number[] | undefined;
}

export function PreviewTable({ rows, existingIndexes }: PreviewTableProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getInstallerName = useInstallerName();
  const existingRows = new Set(existingIndexes?.map((index) => rows[index]));

  function renderResult(row: ResolvedRow) {
    if (!existingIndexes) return '–';
    if (existingRows.has(row)) return <Pill>{t('jobImport.result.existing')}</Pill>;
    return <Pill tone="done">{t('jobImport.result.new')}</Pill>;
  }

  const columns: Column<ResolvedRow>[] = [
    {
      id: 'row',
      header: t('jobImport.columns.row'),
      className: 'w-16 tabular-nums',
      renderCell: ({ row }) => row,
    },
    {
      id: 'reference',
      header: t('jobImport.fields.reference'),
      className: 'w-40',
      renderCell: ({ fields }) => (
        <div className="flex flex-wrap items-center gap-x-2 font-medium">
          {fields.reference}
          <PriorityPill priority={fields.priority} />
        </div>
      ),
    },
    {
      id: 'slot',
      header: t('jobImport.fields.slot'),
      className: 'whitespace-nowrap',
      renderCell: ({ fields }) => `${formatDate(fields.date)}, ${formatSlot(fields)}`,
    },
    {
      id: 'installer',
      header: t('jobImport.fields.installer'),
      renderCell: ({ fields }) => getInstallerName(fields.installerId),
    },
    {
      id: 'site',
      header: t('jobImport.columns.site'),
      className: 'min-w-64 wrap-anywhere',
      renderCell: ({ fields }) => (
        <>
          <p>{formatAddress(fields)}</p>
          <p className="text-ink-muted">
            {[fields.contactName, formatPhoneNumber(fields.contactPhone)]
              .filter(Boolean)
              .join(' · ')}
          </p>
        </>
      ),
    },
    { id: 'result', header: t('jobImport.columns.result'), renderCell: renderResult },
  ];

  return (
    <section>
      <h3 className="mb-2 font-semibold">{t('jobImport.preview')}</h3>
      <IncrementalTable
        isCompact
        label={t('jobImport.preview')}
        columns={columns}
        rows={rows}
        getRowId={({ row }) => row}
        initialRowCount={INITIAL_ROW_COUNT}
      />
    </section>
  );
}
