import { splitIntoChunks } from '@glazeday/domain/chunks';
import { MAX_JOBS_PER_EXPORT_MARK } from '@glazeday/domain/commands/export';
import type { Job } from '@glazeday/domain/job';
import { pMapIterable } from 'p-map';
import { planArchivePaths, toFileName } from './archive-paths';
import { createArchive, type ArchivedJob } from './create-archive';
import { fetchJobBundle, type ExportBackend } from './job-bundle';

export const ARCHIVE_SPLIT_MEGABYTES = 500;
const JOB_CONCURRENCY = 3;

export interface ExportProgress {
  jobCount: number;
  archivedJobCount: number;
  savedFileNames: string[];
}

export interface ExportOptions {
  /** The ZIP's file name, without extension. */
  name: string;
  backend: ExportBackend;
  signal: AbortSignal;
  saveFile: (content: Blob, fileName: string) => void;
  onProgress: (progress: ExportProgress) => void;
  /** Once a ZIP holds this many bytes, the next order starts a new one. */
  splitByteCount?: number;
}

export interface ExportResult {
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

/** Saves one or more self-contained ZIPs, and marks the jobs of each only after it is saved. */
export async function runExport(
  jobs: readonly Job[],
  options: ExportOptions,
): Promise<ExportResult> {
  const { backend, signal, splitByteCount = ARCHIVE_SPLIT_MEGABYTES * 1e6 } = options;
  const plannedPaths = planArchivePaths(jobs);
  const bundles = pMapIterable(plannedPaths, (paths) => fetchJobBundle(backend, paths), {
    concurrency: JOB_CONCURRENCY,
  })[Symbol.asyncIterator]();

  let progress: ExportProgress = { jobCount: jobs.length, archivedJobCount: 0, savedFileNames: [] };
  function updateProgress(change: Partial<ExportProgress>) {
    progress = { ...progress, ...change };
    options.onProgress(progress);
  }

  async function* takeArchiveBundles() {
    let byteCount = 0;
    for (let next = await bundles.next(); !next.done; next = await bundles.next()) {
      signal.throwIfAborted();
      const { entries, paths } = next.value;
      yield next.value;
      updateProgress({ archivedJobCount: progress.archivedJobCount + 1 });

      byteCount += entries.reduce((sum, entry) => sum + entry.input.byteLength, 0);
      const nextOrderDirectory = plannedPaths[progress.archivedJobCount]?.orderDirectory;
      if (byteCount >= splitByteCount && nextOrderDirectory !== paths.orderDirectory) return;
    }
  }

  function saveArchive(content: Blob) {
    const partNumber = progress.savedFileNames.length + 1;
    const isOnlyPart = partNumber === 1 && progress.archivedJobCount === jobs.length;
    const fileName = `${toFileName(options.name)}${isOnlyPart ? '' : ` - ${partNumber}`}.zip`;
    options.saveFile(content, fileName);
    updateProgress({ savedFileNames: [...progress.savedFileNames, fileName] });
  }

  const result: ExportResult = { incompleteJobs: [], pendingJobCount: 0 };
  options.onProgress(progress);
  while (progress.archivedJobCount < jobs.length) {
    const archive = await createArchive(takeArchiveBundles());
    signal.throwIfAborted();
    saveArchive(archive.content);
    result.incompleteJobs.push(...archive.jobs.filter((job) => job.missingPaths.length > 0));
    const completeJobs = archive.jobs.filter((job) => job.missingPaths.length === 0);
    result.pendingJobCount += await markJobsExported(backend, completeJobs);
  }
  return result;
}
