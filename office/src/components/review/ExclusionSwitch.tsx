import type { Job } from '@glazeday/domain/job';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { Switch } from '../ui/Switch';

interface ExclusionSwitchProps {
  label: string;
  job: Job;
  /** The id of a photo, or of a step whose note is meant. */
  recordId: string;
}

/** Shows only what the server has stored, because that decides what a customer gets to see. */
export function ExclusionSwitch({ label, job, recordId }: ExclusionSwitchProps) {
  const { mutate, isPending } = useOfficeCommand('setRecordExcluded');
  return (
    <div aria-busy={isPending} className="flex text-ink-muted aria-busy:animate-pulse">
      <Switch
        label={label}
        checked={job.excludedRecordIds.includes(recordId)}
        onCheckedChange={(isExcluded) => mutate({ jobId: job.id, recordId, isExcluded })}
      />
    </div>
  );
}
