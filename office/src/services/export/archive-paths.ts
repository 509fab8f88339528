import type { Job } from '@glazeday/domain/job';
import { getInvoiceableVisits } from '@glazeday/domain/visits';

const MAX_NAME_LENGTH = 60;

export interface JobPaths {
  jobId: string;
  orderDirectory: string;
  jobDirectory: string;
  reportPath: string;
}

/**
 * Returns one path segment that is valid on Windows, macOS and Linux. It starts with a letter or
 * digit, so it is neither a hidden file nor, inside `jobs.csv`, a formula.
 */
export function toFileName(text: string): string {
  const cleanText = text
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(/[\\/:*?"<>|\p{C}]|\.{2,}/gu, '_')
    .replace(/^[^\p{L}\p{N}]+/u, '');
  return (
    [...cleanText]
      .slice(0, MAX_NAME_LENGTH)
      .join('')
      .replace(/[. ]+$/, '') || 'job'
  );
}

/** Returns each job's paths, sorted so that the jobs of an order are adjacent and in date order. */
export function planArchivePaths(jobs: readonly Job[]): JobPaths[] {
  const getStart = (job: Job) => `${job.date} ${job.slotStart} ${job.id}`;
  const directoriesByOrderId = new Map<string, string>();
  const useCountsByDirectory = new Map<string, number>();

  const paths = jobs
    .toSorted((left, right) => getStart(left).localeCompare(getStart(right)))
    .map((job) => {
      const orderDirectory =
        directoriesByOrderId.get(job.orderId) ?? toFileName(`${job.reference} ${job.contactName}`);
      directoriesByOrderId.set(job.orderId, orderDirectory);

      const { date } = getInvoiceableVisits(job).at(-1) ?? job;
      // Windows and macOS treat names that differ only in case as one.
      const directoryKey = `${orderDirectory}/${date}`.toLowerCase();
      const useCount = (useCountsByDirectory.get(directoryKey) ?? 0) + 1;
      useCountsByDirectory.set(directoryKey, useCount);

      const visitName = useCount === 1 ? date : `${date} (${useCount})`;
      const jobDirectory = `${orderDirectory}/${visitName}`;
      const reportPath = `${jobDirectory}/${toFileName(job.reference)} ${visitName}.pdf`;
      return { jobId: job.id, orderDirectory, jobDirectory, reportPath };
    });
  return paths.sort((left, right) => left.orderDirectory.localeCompare(right.orderDirectory));
}
