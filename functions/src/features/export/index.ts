import { exportJobRequestSchema, type ExportCommands } from '@glazeday/domain/commands/export';
import { onCall } from 'firebase-functions/https';
import { parseInput } from '../../core/errors';
import { requireOfficeMember } from '../../core/office-access';
import type { CommandHandlers } from '../../core/office-command';
import type { Integrations } from '../../integrations/integrations';
import { markExported } from './mark-exported';
import { readExportSource } from './read-records';

export const exportHandlers: CommandHandlers<ExportCommands> = { markExported };

export function createExportFunctions({ mediaStore }: Integrations) {
  return {
    // Concurrency is 1, so that the whole memory limit is available to one report.
    exportJob: onCall(
      { memory: '512MiB', cpu: 1, concurrency: 1, timeoutSeconds: 120 },
      async (request) => {
        await requireOfficeMember(request.auth?.token);
        const { jobId } = parseInput(exportJobRequestSchema, request.data);
        const source = await readExportSource(jobId);
        // Imported on demand, so that the other functions do not load pdfkit on a cold start.
        const { buildJobExport } = await import('./build-job-export');
        return buildJobExport(source, mediaStore);
      },
    ),
  };
}
