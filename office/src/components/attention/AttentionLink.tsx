import { ArrowDown } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { useAlerts } from '../../hooks/use-alerts';

/** Points to the attention panel on a narrow screen, where the panel is below the schedule. */
export function AttentionLink({ boardDate }: { boardDate: string }) {
  const { t } = useTranslation();
  const { search } = useLocation();
  const count = useAlerts(boardDate).alerts.length;
  if (count === 0) return null;
  return (
    <Link
      to={{ search, hash: 'attention' }}
      replace
      className="flex items-center justify-between rounded-xl border border-current/25 bg-time-tint px-5 py-2.5 font-semibold text-time hover:border-current xl:hidden"
    >
      {t('attention.itemCount', { count })}
      <ArrowDown className="size-4" />
    </Link>
  );
}
