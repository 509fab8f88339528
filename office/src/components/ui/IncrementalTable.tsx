import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { DataTable } from './DataTable';

type IncrementalTableProps<Row> = Omit<ComponentProps<typeof DataTable<Row>>, 'footer'> & {
  initialRowCount: number;
};

const ROW_INCREMENT = 100;

/** A DataTable for thousands of loaded rows, which renders further rows on request. */
export function IncrementalTable<Row>({
  rows,
  initialRowCount,
  ...props
}: IncrementalTableProps<Row>) {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(initialRowCount);
  const rowCount = rows?.length ?? 0;

  const footer = rowCount > rowLimit && (
    <div className="flex flex-wrap items-center justify-between gap-2 text-ink-muted">
      {t('common.table.shownRows', { shownCount: rowLimit, rowCount })}
      <Button variant="secondary" size="sm" onClick={() => setRowLimit(rowLimit + ROW_INCREMENT)}>
        {t('common.table.showMore')}
      </Button>
    </div>
  );
  return <DataTable {...props} rows={rows?.slice(0, rowLimit)} footer={footer} />;
}
