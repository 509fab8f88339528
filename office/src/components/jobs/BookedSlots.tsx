import { formatSlot } from '@glazeday/domain/calendar';
import { isOpenStatus } from '@glazeday/domain/statuses';
import { TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useJobList } from '../../hooks/use-job-list';
import { Pill } from '../ui/Pills';
import { areSlotsOverlapping, type Slot } from './slots';

interface BookedSlotsProps {
  jobId: string;
  installerId: string;
  slot: Slot;
}

/** Lists the installer's other open jobs on the day of `slot`, which the dialog hides on the board. */
export function BookedSlots({ jobId, installerId, slot }: BookedSlotsProps) {
  const { t } = useTranslation();
  const { jobs } = useJobList({ installer: installerId, from: slot.date, to: slot.date });
  if (!jobs) return null;
  const otherJobs = jobs.filter((job) => job.id !== jobId && isOpenStatus(job.status));

  return (
    <div className="col-span-2 space-y-1.5 sm:col-span-6">
      <p className="text-ink-muted">{t('jobForm.bookedSlots.title')}</p>
      <div className="flex min-h-10 flex-wrap items-center gap-1.5">
        {otherJobs.length === 0 && <Pill tone="done">{t('jobForm.bookedSlots.none')}</Pill>}
        {otherJobs.map((job) =>
          areSlotsOverlapping(job, slot) ? (
            <Pill key={job.id} tone="time" icon={TriangleAlert}>
              {t('jobForm.bookedSlots.overlap', { slot: formatSlot(job) })}
            </Pill>
          ) : (
            <Pill key={job.id}>{formatSlot(job)}</Pill>
          ),
        )}
      </div>
    </div>
  );
}
