import { getDismissal, type Alert } from '@glazeday/domain/attention';
import type { Job } from '@glazeday/domain/job';
import { useState } from 'react';
import { FollowUpDialog } from '../jobs/FollowUpDialog';
import { AlertItem } from './AlertItem';

interface AlertListProps {
  alerts: readonly Alert[];
  /** False on a job's own page, which names the job and has its own follow-up button. */
  isJobShown?: boolean;
}

export function AlertList({ alerts, isJobShown = false }: AlertListProps) {
  // The list owns the dialog, so that typed text survives if a colleague handles the alert.
  const [followUpSource, setFollowUpSource] = useState<Job | null>(null);

  return (
    <>
      <ul className="divide-y">
        {alerts.map((alert) => (
          <AlertItem
            key={JSON.stringify(getDismissal(alert))}
            alert={alert}
            isJobShown={isJobShown}
            onBookFollowUp={() => setFollowUpSource(alert.job)}
          />
        ))}
      </ul>
      {followUpSource && (
        <FollowUpDialog job={followUpSource} onClose={() => setFollowUpSource(null)} />
      )}
    </>
  );
}
