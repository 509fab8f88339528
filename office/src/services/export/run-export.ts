import { splitIntoChunks } from '@glazeday/domain/chunks';
import { MAX_JOBS_PER_EXPORT_MARK } from '@glazeday/domain/commands/export';
import type { Job } from '@glazeday/domain/job';
import { pMapIterable } from 'p-map';
import { planArchivePaths, toFileName } from './archive-paths';
import { createArchive, generateSummaryEntries, type ArchivedJob } from './create-archive';
import { fetchJobBundle, type ExportBackend } from './job-bundle';

const JOB_CONCURRENCY = 3;

export interface ExportProgress {
  jobCount: number;
  archivedJobCount: number;
}

export interface ExportOptions {
  /** The ZIP's file name, without extension. */
  name: string;
  backend: ExportBackend;
  signal: AbortSignal;
  /** Must read `content` to its end before it resolves. */
  saveFile: (content: ReadableStream<Uint8Array>, fileName: string) => Promise<void>;
  onProgress: (progress: ExportProgress) => void;
}

export interface ExportResult {
  fileName: string;
  /** Jobs with a missing file, which are not marked as exported. */
  incompleteJobs: ArchivedJob[];
  /** Jobs that are still open or gained a record during the export. */
  pendingJobCount: number;
}

/** Returns the number of jobs that still have a visit to export. */
export async function markJobsExported(backend: ExportBackend, jobs: ArchivedJob[]) {
  let pendingJobCount = 0;
  for (const chunk of splitIntoChunks(jobs, MAX_JOBS_PER_EXPORT_MARK)) {
    const { pendingJobIds } = await backend.markExported(chunk.map((job) => job.snapshot));
    pendingJobCount += pendingJobIds.length;
  }
  return pendingJobCount;
}

/** Streams `jobs` into one ZIP, a few at a time, and marks them only after it is saved. */
export async function runExport(
  jobs: readonly Job[],
  { name, backend, signal, saveFile, onProgress }: ExportOptions,
): Promise<ExportResult> {
  const archivedJobs: ArchivedJob[] = [];
  const reportProgress = () =>
    onProgress({ jobCount: jobs.length, archivedJobCount: archivedJobs.length });
  const bundles = pMapIterable(planArchivePaths(jobs), (paths) => fetchJobBundle(backend, paths), {
    concurrency: JOB_CONCURRENCY,
  });

  async function* generateEntries() {
    for await (const { entries, ...job } of bundles) {
      for (const entry of entries) yield entry;
      signal.throwIfAborted();
      archivedJobs.push(job);
      reportProgress();
    }
    yield* generateSummaryEntries(archivedJobs);
    signal.throwIfAborted();
  }

  reportProgress();
  const fileName = `${toFileName(name)}.zip`;
  await saveFile(createArchive(generateEntries()), fileName);

  const completeJobs = archivedJobs.filter((job) => job.missingPaths.length === 0);
  const incompleteJobs = archivedJobs.filter((job) => job.missingPaths.length > 0);
  return {
    fileName,
    incompleteJobs,
    pendingJobCount: await markJobsExported(backend, completeJobs),
  };
}
