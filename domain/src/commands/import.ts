import { z } from 'zod';
import { createJobFieldsSchema } from './jobs';

export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_MEGABYTES = 5;

export function createJobImportSchema(country: string) {
  return z.object({
    // The length is checked first, so that an oversized list is refused without parsing its items.
    jobs: z
      .array(z.unknown())
      .max(MAX_IMPORT_ROWS, 'too_long')
      .pipe(z.array(createJobFieldsSchema(country))),
  });
}
type JobImport = z.output<ReturnType<typeof createJobImportSchema>>;

export interface ImportCommands {
  /** Writes nothing. `existingIndexes` are the indexes of the `jobs` that an import would skip. */
  previewImport: { input: JobImport; result: { existingIndexes: number[] } };
  importJobs: { input: JobImport; result: { createdCount: number } };
}
