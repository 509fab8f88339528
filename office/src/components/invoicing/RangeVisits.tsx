import { addDays } from '@glazeday/domain/calendar';
import { CalendarSearch } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { useCompanyClock } from '../../hooks/use-company-clock';
import { useRangeVisits } from '../../hooks/use-invoicing-visits';
import {
  getDateRangeProblem,
  getMonthRange,
  type DateRange,
} from '../../services/export/date-range';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Fields';
import { Notice } from '../ui/Notice';
import { EmptyState } from '../ui/States';
import { VisitSelection } from './VisitSelection';

function RangeResults({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const visits = useRangeVisits(range);
  return (
    <VisitSelection
      label={t('invoicing.range.results')}
      visits={visits}
      archiveName={`${t('invoicing.title')} ${range.from} - ${range.to}`}
      empty={
        <EmptyState
          icon={CalendarSearch}
          title={t('invoicing.range.emptyTitle')}
          description={t('invoicing.range.emptyHint')}
        />
      }
    />
  );
}

export function RangeVisits() {
  const { t } = useTranslation();
  const thisMonth = getMonthRange(useCompanyClock().date);
  const lastMonth = getMonthRange(addDays(thisMonth.from, -1));
  const [searchParams, setSearchParams] = useSearchParams();
  // The router updates the URL asynchronously, which would reset a date field during typing.
  const [range, setRange] = useState({
    from: searchParams.get('from') ?? thisMonth.from,
    to: searchParams.get('to') ?? thisMonth.to,
  });
  const problem = getDateRangeProblem(range);

  function changeRange(nextRange: DateRange) {
    setRange(nextRange);
    setSearchParams({ view: 'range', ...nextRange }, { replace: true });
  }

  return (
    <>
      <div className="flex flex-wrap items-end gap-3">
        {(['from', 'to'] as const).map((field) => (
          <TextField
            key={field}
            type="date"
            label={t(`invoicing.range.${field}`)}
            value={range[field]}
            onChange={(event) => changeRange({ ...range, [field]: event.target.value })}
          />
        ))}
        <Button variant="secondary" onClick={() => changeRange(lastMonth)}>
          {t('invoicing.range.lastMonth')}
        </Button>
        <Button variant="secondary" onClick={() => changeRange(thisMonth)}>
          {t('invoicing.range.thisMonth')}
        </Button>
      </div>
      {problem ? (
        <Notice tone="time">{t(`invoicing.range.problem.${problem}`)}</Notice>
      ) : (
        <RangeResults range={range} />
      )}
    </>
  );
}
