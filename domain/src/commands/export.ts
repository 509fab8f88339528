import { z } from 'zod';
import { idSchema } from '../fields';
import { jobStatusSchema } from '../statuses';

export const MAX_JOBS_PER_EXPORT_MARK = 100;

/** The state of an ended visit when its report was generated. */
const visitSnapshotSchema = z.object({
  visit: z.int(),
  status: jobStatusSchema,
  /** Records are never deleted, so an equal count means an equal set of records. */
  recordCount: z.int(),
});

const jobSnapshotSchema = z.object({ jobId: idSchema, visits: z.array(visitSnapshotSchema) });
export type JobSnapshot = z.infer<typeof jobSnapshotSchema>;

export const exportJobRequestSchema = z.object({ jobId: idSchema });
export type ExportJobRequest = z.infer<typeof exportJobRequestSchema>;

export const exportMarkSchema = z.object({
  jobs: z.array(jobSnapshotSchema).max(MAX_JOBS_PER_EXPORT_MARK, 'too_long'),
});

/** A photo or signature file, which the console downloads from the `media` function. */
export interface OriginalFile {
  recordId: string;
  /** Relative to the job's directory in the archive. */
  path: string;
  sha256: string | null;
}

/** Cells are translated, formatted for the document language and safe to open in a spreadsheet. */
export interface CsvTable {
  delimiter: string;
  header: string[];
  rows: string[][];
}

/** The result of the `exportJob` callable. It omits the originals, to stay under the size limit. */
export interface JobExport {
  reportBase64: string;
  files: OriginalFile[];
  visitTable: CsvTable;
  paneTable: CsvTable;
  snapshot: JobSnapshot;
}

export interface ExportCommands {
  markExported: {
    input: z.input<typeof exportMarkSchema>;
    /** `pendingJobIds`: jobs that still have a visit to export, now or once it ends. */
    result: { pendingJobIds: string[] };
  };
}
