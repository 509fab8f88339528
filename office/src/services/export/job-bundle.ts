import type { JobExport, JobSnapshot, OriginalFile } from '@glazeday/domain/commands/export';
import { strToU8 } from 'fflate';
import pMap from 'p-map';
import type { JobPaths } from './archive-paths';

const DOWNLOAD_CONCURRENCY = 4;

export interface ExportBackend {
  exportJob(jobId: string): Promise<JobExport>;
  /** Resolves to null if the media store does not have the file. */
  fetchOriginal(recordId: string): Promise<ArrayBuffer | null>;
  markExported(jobs: JobSnapshot[]): Promise<{ pendingJobIds: string[] }>;
}

export interface ArchiveEntry {
  name: string;
  /** Not a Blob: the garbage collector ignores a Blob's size, so unreferenced Blobs accumulate. */
  input: ArrayBuffer;
  sha256: string;
}

/** Everything that one job adds to an archive. */
export interface JobBundle extends Pick<JobExport, 'visitTable' | 'paneTable' | 'snapshot'> {
  paths: JobPaths;
  entries: ArchiveEntry[];
  missingPaths: string[];
}

export async function createArchiveEntry(name: string, input: ArrayBuffer): Promise<ArchiveEntry> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', input));
  const sha256 = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return { name, input, sha256 };
}

function decodeBase64(text: string): ArrayBuffer {
  const isLatin1 = true;
  return strToU8(atob(text), isLatin1).buffer;
}

/** Returns null if the file is missing or differs from what the phone uploaded. */
async function fetchVerifiedEntry(backend: ExportBackend, file: OriginalFile) {
  const content = await backend.fetchOriginal(file.recordId);
  const entry = content && (await createArchiveEntry(file.path, content));
  return entry?.sha256 === file.sha256 ? entry : null;
}

export async function fetchJobBundle(backend: ExportBackend, paths: JobPaths): Promise<JobBundle> {
  const { reportBase64, files, ...tablesAndSnapshot } = await backend.exportJob(paths.jobId);
  const report = await createArchiveEntry(paths.reportPath, decodeBase64(reportBase64));
  const archiveFiles = files.map((file) => ({
    ...file,
    path: `${paths.jobDirectory}/${file.path}`,
  }));
  const originals = await pMap(archiveFiles, (file) => fetchVerifiedEntry(backend, file), {
    concurrency: DOWNLOAD_CONCURRENCY,
  });
  return {
    ...tablesAndSnapshot,
    paths,
    entries: [report, ...originals.filter((entry) => entry !== null)],
    missingPaths: archiveFiles.filter((_, index) => !originals[index]).map((file) => file.path),
  };
}
