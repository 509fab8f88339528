import { Download } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExport } from '../../hooks/use-export';
import type { VisitList, VisitRow } from '../../hooks/use-invoicing-visits';
import { Button } from '../ui/Button';
import type { Column } from '../ui/DataTable';
import { IncrementalTable } from '../ui/IncrementalTable';
import { ExportDialog } from './ExportDialog';
import { useVisitColumns } from './use-visit-columns';

const INITIAL_ROW_COUNT = 100;

interface VisitSelectionProps {
  label: string;
  visits: VisitList;
  /** The ZIP's file name, without extension. */
  archiveName: string;
  empty: ReactNode;
}

/** Every visit starts selected. An order's visits are selected together, as they are exported. */
export function VisitSelection({ label, visits, archiveName, empty }: VisitSelectionProps) {
  const { t } = useTranslation();
  const controller = useExport();
  const visitColumns = useVisitColumns();
  const [deselectedOrderIds, setDeselectedOrderIds] = useState<ReadonlySet<string>>(new Set());

  const rows = visits.rows ?? [];
  const isSelected = ({ job }: VisitRow) => !deselectedOrderIds.has(job.orderId);
  const selectedRows = rows.filter(isSelected);

  function setSelected(targetRows: VisitRow[], isChecked: boolean) {
    const orderIds = new Set(deselectedOrderIds);
    for (const { job } of targetRows) {
      if (isChecked) orderIds.delete(job.orderId);
      else orderIds.add(job.orderId);
    }
    setDeselectedOrderIds(orderIds);
  }

  function renderCheckbox(checkboxLabel: string, targetRows: VisitRow[]) {
    return (
      <input
        type="checkbox"
        aria-label={checkboxLabel}
        className="block size-4 cursor-pointer accent-action"
        disabled={targetRows.length === 0}
        checked={targetRows.length > 0 && targetRows.every(isSelected)}
        onChange={(event) => setSelected(targetRows, event.target.checked)}
      />
    );
  }

  const selectionColumn: Column<VisitRow> = {
    id: 'selection',
    className: 'w-0 pr-0',
    header: renderCheckbox(t('invoicing.selectAll'), rows),
    renderCell: (row) =>
      renderCheckbox(t('invoicing.selectOrder', { reference: row.job.reference }), [row]),
  };

  return (
    <section aria-label={label} className="space-y-3">
      {rows.length > 0 && (
        <div className="flex flex-wrap items-center justify-between gap-3">
          <p role="status" className="text-ink-muted">
            {t('invoicing.selection', { selectedCount: selectedRows.length, count: rows.length })}
          </p>
          <Button
            icon={Download}
            disabled={selectedRows.length === 0}
            onClick={() =>
              controller.mutation.mutate({
                jobs: selectedRows.map(({ job }) => job),
                name: archiveName,
              })
            }
          >
            {t('invoicing.exportVisits', { count: selectedRows.length })}
          </Button>
        </div>
      )}
      <IncrementalTable
        label={label}
        columns={[selectionColumn, ...visitColumns]}
        rows={visits.rows}
        getRowId={({ job, visit }) => `${job.id} ${visit.visit}`}
        initialRowCount={INITIAL_ROW_COUNT}
        error={visits.error}
        onRetry={visits.refetch}
        empty={empty}
      />
      <ExportDialog controller={controller} />
    </section>
  );
}
