import { CircleCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useCompanyClock } from '../../hooks/use-company-clock';
import { useReadyVisits } from '../../hooks/use-invoicing-visits';
import { EmptyState } from '../ui/States';
import { VisitSelection } from './VisitSelection';

export function ReadyVisits() {
  const { t } = useTranslation();
  const { date } = useCompanyClock();
  const visits = useReadyVisits();
  return (
    <VisitSelection
      label={t('invoicing.ready.title')}
      visits={visits}
      archiveName={`${t('invoicing.title')} ${date}`}
      empty={
        <EmptyState
          icon={CircleCheck}
          tone="done"
          title={t('invoicing.ready.emptyTitle')}
          description={t('invoicing.ready.emptyHint')}
        />
      }
    />
  );
}
