import { getDismissal, type Alert, type AlertKind } from '@glazeday/domain/attention';
import { formatSlot } from '@glazeday/domain/calendar';
import type { Job } from '@glazeday/domain/job';
import { FOLLOW_UP_STATUSES } from '@glazeday/domain/statuses';
import {
  CalendarClock,
  CalendarPlus,
  CalendarX,
  Check,
  CircleSlash,
  ClockAlert,
  History,
  Layers,
  PenLine,
  Ruler,
  Siren,
  UserRoundX,
} from 'lucide-react';
import { useId, type MouseEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useInstallerName } from '../../hooks/use-company';
import { useCompanyClock } from '../../hooks/use-company-clock';
import { useFormatters } from '../../hooks/use-formatters';
import { useHasFollowUp } from '../../hooks/use-job';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { Button, IconButton } from '../ui/Button';
import { IconBadge, type IconBadgeProps } from '../ui/IconBadge';
import { AlertDetails } from './AlertDetails';

const BADGES: Record<AlertKind, IconBadgeProps> = {
  undelivered_emergency: { icon: Siren, tone: 'emergency' },
  late: { icon: ClockAlert, tone: 'time' },
  customer_absent: { icon: UserRoundX, tone: 'time' },
  not_applied: { icon: CircleSlash, tone: 'danger' },
  overlap: { icon: Layers, tone: 'time' },
  overdue: { icon: History, tone: 'time' },
  obsolete_follow_up: { icon: CalendarX, tone: 'time' },
  measure_issue: { icon: Ruler, tone: 'time' },
  follow_up: { icon: CalendarClock, tone: 'time' },
  reservations: { icon: PenLine, tone: 'time' },
};

function JobSummary({ job }: { job: Job }) {
  const getInstallerName = useInstallerName();
  const { formatDate } = useFormatters();
  const isToday = job.date === useCompanyClock().date;
  return (
    <div>
      <Link to={`/jobs/${job.id}`} className="text-link block truncate py-0.5">
        {job.reference} · {job.street}
      </Link>
      <p className="text-xs text-ink-muted">
        {getInstallerName(job.installerId)} · {isToday ? formatSlot(job) : formatDate(job.date)}
      </p>
    </div>
  );
}

interface AlertItemProps {
  alert: Alert;
  isJobShown: boolean;
  onBookFollowUp: () => void;
}

export function AlertItem({ alert, isJobShown, onBookFollowUp }: AlertItemProps) {
  const { t } = useTranslation();
  const titleId = useId();
  const bodyId = useId();
  const markHandled = useOfficeCommand('markAlertHandled');
  const hasFollowUp = useHasFollowUp(alert.job);
  const needsFollowUp = FOLLOW_UP_STATUSES.some((status) => status === alert.kind);

  function handleDismiss(event: MouseEvent) {
    // The second click of a double click could hit the next alert, which moves up.
    const isRepeatedClick = event.detail > 1;
    if (!isRepeatedClick) markHandled.mutate(getDismissal(alert));
  }

  return (
    <li className="px-4 py-3">
      <div className="flex items-center gap-2.5">
        <IconBadge {...BADGES[alert.kind]} />
        <h3 id={titleId} className="min-w-0 flex-1 leading-tight font-semibold">
          {t(`attention.kinds.${alert.kind}`)}
        </h3>
        <IconButton
          label={t('attention.markHandled')}
          icon={Check}
          variant="secondary"
          size="sm"
          aria-describedby={`${titleId} ${bodyId}`}
          isPending={markHandled.isPending}
          onClick={handleDismiss}
        />
      </div>
      <div id={bodyId} className="space-y-1 pl-10.5">
        {isJobShown && <JobSummary job={alert.job} />}
        <AlertDetails alert={alert} />
        {needsFollowUp && hasFollowUp && <p>{t('attention.followUpExists')}</p>}
        {isJobShown && needsFollowUp && !hasFollowUp && (
          <Button
            variant="secondary"
            size="sm"
            icon={CalendarPlus}
            className="mt-1"
            onClick={onBookFollowUp}
          >
            {t('review.actions.bookFollowUp')}
          </Button>
        )}
      </div>
    </li>
  );
}
