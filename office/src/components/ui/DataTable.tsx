import { cx } from 'class-variance-authority';
import type { Key, ReactNode } from 'react';
import { ErrorState, Skeleton } from './States';

const SKELETON_ROW_COUNT = 5;

export interface Column<Row> {
  id: string;
  header: ReactNode;
  /** Keeps the header for screen readers only, as for a column of buttons. */
  isHeaderHidden?: boolean;
  className?: string;
  renderCell: (row: Row) => ReactNode;
}

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  /** Undefined while loading. */
  rows: readonly Row[] | undefined;
  getRowId: (row: Row, index: number) => Key;
  error?: unknown;
  onRetry?: () => unknown;
  empty?: ReactNode;
  footer?: ReactNode;
  isCompact?: boolean;
}

export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowId,
  error,
  onRetry,
  empty,
  footer,
  isCompact,
}: DataTableProps<Row>) {
  const hasError = Boolean(error);
  const isLoading = !rows && !hasError;
  const cellPadding = isCompact ? 'px-3 py-1.5' : 'px-2 py-3 first:pl-4 xl:px-3 xl:last:pr-4';

  function renderRow(key: Key, renderContent: (column: Column<Row>) => ReactNode) {
    return (
      <tr key={key} className="relative border-t hover:bg-ground/40">
        {columns.map((column) => (
          <td key={column.id} className={cx(cellPadding, column.className)}>
            {renderContent(column)}
          </td>
        ))}
      </tr>
    );
  }

  return (
    <div className="surface-card min-w-0 overflow-hidden">
      {/* Focusable, so that the keyboard can scroll a table that is wider than its card. */}
      <div
        tabIndex={0}
        className="relative overflow-x-auto rounded-[inherit] focus-visible:-outline-offset-2"
      >
        <table aria-label={label} aria-busy={isLoading} className="w-full text-left">
          <thead className="bg-ground/50">
            <tr>
              {columns.map(({ id, header, isHeaderHidden, className }) => (
                <th key={id} scope="col" className={cx(cellPadding, className)}>
                  <span className={isHeaderHidden ? 'sr-only' : 'caps-label whitespace-nowrap'}>
                    {header}
                  </span>
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {isLoading &&
              Array.from({ length: SKELETON_ROW_COUNT }, (_, index) =>
                renderRow(index, () => <Skeleton className="my-1 h-4 w-3/4" />),
              )}
            {!hasError &&
              rows?.map((row, index) =>
                renderRow(getRowId(row, index), (column) => column.renderCell(row)),
              )}
          </tbody>
        </table>
      </div>
      <div className="border-t empty:hidden">
        {hasError ? <ErrorState onRetry={onRetry} /> : rows?.length === 0 && empty}
      </div>
      {footer && <div className="border-t px-4 py-3">{footer}</div>}
    </div>
  );
}
