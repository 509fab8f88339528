import { parseRefusal } from '@glazeday/domain/api/errors';
import type { ExportJobRequest, JobExport } from '@glazeday/domain/commands/export';
import pRetry from 'p-retry';
import { fetchFunction, HttpError } from '../backend';
import { callFunction, runOfficeCommand } from '../office-commands';
import type { ExportBackend } from './job-bundle';

/** A large export makes thousands of requests, so one transient failure must not abort it. */
const RETRY_COUNT = 2;

async function fetchOriginal(recordId: string, signal?: AbortSignal): Promise<ArrayBuffer | null> {
  try {
    const response = await fetchFunction(`media/${recordId}?size=original`, { signal });
    return await response.arrayBuffer();
  } catch (error) {
    if (error instanceof HttpError && error.status === 404) return null;
    throw error;
  }
}

export function createExportBackend(signal?: AbortSignal): ExportBackend {
  const retryRequest = <Result>(request: () => Promise<Result>) =>
    pRetry(request, { retries: RETRY_COUNT, signal, shouldRetry: (error) => !parseRefusal(error) });
  return {
    exportJob: (jobId) =>
      retryRequest(() =>
        callFunction<JobExport>('exportJob', { jobId } satisfies ExportJobRequest),
      ),
    fetchOriginal: (recordId) => retryRequest(() => fetchOriginal(recordId, signal)),
    markExported: (jobs) => runOfficeCommand('markExported', { jobs }),
  };
}
