import type { EarlierReport } from '@glazeday/domain/job';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { Card } from '../ui/Card';
import { NoteQuote } from './NoteQuote';
import { PanesTable } from './PanesTable';

export function EarlierReportsCard({ reports }: { reports: readonly EarlierReport[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (reports.length === 0) return null;

  return (
    <Card title={t('review.earlierReports')} isFlush>
      <ol className="divide-y">
        {reports.map(({ feedbackId, step, date, panes, note }) => (
          <li key={feedbackId} className="space-y-2 px-5 py-4">
            <h3 className="font-semibold">
              {t(`common.step.${step}`)} · {formatDate(date)}
            </h3>
            {panes.length > 0 && <PanesTable panes={panes} />}
            {note && <NoteQuote text={note} />}
          </li>
        ))}
      </ol>
    </Card>
  );
}
