import { isOpenStatus } from '@glazeday/domain/statuses';
import { useTranslation } from 'react-i18next';
import { useDayBoard } from '../../hooks/use-day-board';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pills';
import { areSlotsOverlapping, type Slot } from './slots';

interface AvailableInstallersProps {
  slot: Slot;
  onSelect: (installerId: string) => void;
}

/** Offers the active installers who have no open job during `slot`. */
export function AvailableInstallers({ slot, onSelect }: AvailableInstallersProps) {
  const { t } = useTranslation();
  const { installers, jobs, isPending, isError } = useDayBoard(slot.date);
  if (isPending || isError) return null;
  const overlappingJobs = jobs.filter(
    (job) => isOpenStatus(job.status) && areSlotsOverlapping(job, slot),
  );
  const availableInstallers = installers.filter(
    ({ id, active }) => active && !overlappingJobs.some((job) => job.installerId === id),
  );

  return (
    <div className="col-span-2 space-y-1.5 sm:col-span-6">
      <p className="text-ink-muted">{t('jobForm.available.title')}</p>
      <div className="flex min-h-10 flex-wrap items-center gap-1.5">
        {availableInstallers.length === 0 && <Pill tone="time">{t('jobForm.available.none')}</Pill>}
        {availableInstallers.map(({ id, displayName }) => (
          <Button
            key={id}
            variant="secondary"
            size="sm"
            className="max-w-full"
            onClick={() => onSelect(id)}
          >
            <span className="truncate">{displayName}</span>
          </Button>
        ))}
      </div>
    </div>
  );
}
