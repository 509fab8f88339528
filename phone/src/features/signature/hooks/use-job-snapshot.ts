import { formatAddress, type Job } from '@glazeday/domain/job';
import type { SignedSummary } from '@glazeday/domain/signature';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { useEngineState } from '../../../queries/hooks';

export interface JobSnapshot {
  jobId: string;
  visit: number;
  summary: Omit<SignedSummary, 'extraWork' | 'statement'>;
}

/** Keeps the texts of the first render, so that a sync cannot change them during the signing. */
export function useJobSnapshot(job: Job): JobSnapshot {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const companyName = useEngineState((state) => state.settings.name);
  const today = useEngineState((state) => state.today);

  const [snapshot] = useState(() => ({
    jobId: job.id,
    visit: job.visit,
    summary: {
      companyName,
      reference: job.reference,
      address: formatAddress(job),
      date: formatDate(today),
      workDescription: job.workDescription || t('signature.summary.defaultDescription'),
    },
  }));
  return snapshot;
}
