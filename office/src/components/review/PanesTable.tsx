import type { Pane } from '@glazeday/domain/pane';
import { useTranslation } from 'react-i18next';
import { DataTable, type Column } from '../ui/DataTable';

const NUMBER_CLASSES = 'w-32 text-right tabular-nums';

export function PanesTable({ panes }: { panes: readonly Pane[] }) {
  const { t } = useTranslation();
  // Sizes have no thousands separator, which could be read as a decimal point.
  const columns: Column<Pane>[] = [
    {
      id: 'position',
      header: t('review.panes.position'),
      className: 'wrap-anywhere',
      renderCell: (pane) => pane.position,
    },
    {
      id: 'width',
      header: t('review.panes.width'),
      className: NUMBER_CLASSES,
      renderCell: (pane) => pane.widthMm,
    },
    {
      id: 'height',
      header: t('review.panes.height'),
      className: NUMBER_CLASSES,
      renderCell: (pane) => pane.heightMm,
    },
  ];
  return (
    <DataTable
      label={t('review.panes.title')}
      columns={columns}
      rows={panes}
      getRowId={(_pane, index) => index}
      isCompact
    />
  );
}
