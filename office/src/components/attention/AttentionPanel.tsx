import { CircleCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../hooks/use-alerts';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pills';
import { EmptyState, ErrorState, ListSkeleton } from '../ui/States';
import { AlertList } from './AlertList';

export function AttentionPanel({ boardDate }: { boardDate: string }) {
  const { t } = useTranslation();
  const { alerts, hasMore, isPending, isError, retry } = useAlerts(boardDate);
  const hasAlerts = alerts.length > 0;

  return (
    <Card
      title={t('attention.title')}
      action={hasAlerts && <Pill tone="time">{hasMore ? `${alerts.length}+` : alerts.length}</Pill>}
      isFlush
      className="xl:sticky xl:top-20"
    >
      <div
        id="attention"
        className="relative scroll-mt-4 rounded-b-xl xl:max-h-[calc(100dvh-15rem)] xl:overflow-y-auto"
      >
        {isError && <ErrorState onRetry={retry} />}
        <AlertList alerts={alerts} isJobShown />
        {isPending && !hasAlerts && <ListSkeleton />}
        {!isPending && !isError && !hasAlerts && (
          <EmptyState
            icon={CircleCheck}
            tone="done"
            title={t('attention.empty.title')}
            description={t('attention.empty.description')}
          />
        )}
        {hasMore && <p className="border-t px-5 py-3 text-ink-muted">{t('attention.hasMore')}</p>}
      </div>
    </Card>
  );
}
