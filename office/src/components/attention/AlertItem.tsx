import { getDismissal, type Alert, type AlertKind } from '@glazeday/domain/attention';
import { formatSlot } from '@glazeday/domain/calendar';
import type { Job } from '@glazeday/domain/job';
import { FOLLOW_UP_STATUSES } from '@glazeday/domain/statuses';
import {
  CalendarClock,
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
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useInstallerName } from '../../hooks/use-company';
import { useCompanyClock } from '../../hooks/use-company-clock';
import { useFormatters } from '../../hooks/use-formatters';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { Button } from '../ui/Button';
import { IconBadge, type IconBadgeProps } from '../ui/IconBadge';
import { AlertDetails } from './AlertDetails';

const BADGES: Record<AlertKind, IconBadgeProps> = {
  undelivered_emergency: { icon: Siren, tone: 'emergency' },
  late: { icon: ClockAlert, tone: 'time' },
  customer_absent: { icon: UserRoundX, tone: 'time' },
  not_applied: { icon: CircleSlash, tone: 'danger' },
  overlap: { icon: Layers, tone: 'time' },
  overdue: { icon: History, tone: 'time' },
  measure_issue: { icon: Ruler, tone: 'time' },
  follow_up: { icon: CalendarClock, tone: 'time' },
  reservations: { icon: PenLine, tone: 'time' },
};

function JobSummary({ job }: { job: Job }) {
  const getInstallerName = useInstallerName();
  const { formatDate } = useFormatters();
  const isToday = job.date === useCompanyClock().date;
  return (
    <>
      <Link to={`/jobs/${job.id}`} className="text-link block truncate py-0.5">
        {job.reference} · {job.street}
      </Link>
      <p className="text-xs text-ink-muted">
        {getInstallerName(job.installerId)} · {isToday ? formatSlot(job) : formatDate(job.date)}
      </p>
    </>
  );
}

interface AlertItemProps {
  alert: Alert;
  isJobShown: boolean;
  onBookFollowUp: () => void;
}

export function AlertItem({ alert, isJobShown, onBookFollowUp }: AlertItemProps) {
  const { t } = useTranslation();
  const subjectId = useId();
  const markHandled = useOfficeCommand('markAlertHandled');
  const needsFollowUp = FOLLOW_UP_STATUSES.some((status) => status === alert.kind);

  return (
    <li className="flex gap-3 px-4 py-3">
      <IconBadge {...BADGES[alert.kind]} />
      <div className="flex min-w-0 flex-1 flex-wrap items-center gap-x-4 gap-y-2">
        <div className="min-w-0 flex-1 basis-80 space-y-1">
          <div id={subjectId}>
            <h3 className="font-semibold">{t(`attention.kinds.${alert.kind}`)}</h3>
            {isJobShown && <JobSummary job={alert.job} />}
          </div>
          <AlertDetails alert={alert} />
        </div>
        <div className="flex flex-wrap gap-1.5">
          {isJobShown && needsFollowUp && (
            <Button size="sm" aria-describedby={subjectId} onClick={onBookFollowUp}>
              {t('attention.bookFollowUp')}
            </Button>
          )}
          <Button
            variant="secondary"
            size="sm"
            icon={Check}
            aria-label={t('attention.markHandled')}
            aria-describedby={subjectId}
            isPending={markHandled.isPending}
            onClick={() => markHandled.mutate(getDismissal(alert))}
          >
            {t('attention.handled')}
          </Button>
        </div>
      </div>
    </li>
  );
}
