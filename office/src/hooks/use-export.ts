import type { Job } from '@glazeday/domain/job';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { downloadStream } from '../services/downloads';
import type { ArchivedJob } from '../services/export/create-archive';
import { createExportBackend } from '../services/export/export-backend';
import { fetchWholeOrders } from '../services/export/invoicing-queries';
import { markJobsExported, runExport, type ExportProgress } from '../services/export/run-export';
import { queryKeys } from './query-keys';

export interface ExportRequest {
  jobs: Job[];
  /** The ZIP's file name, without extension. */
  name: string;
}

export function useExport() {
  const queryClient = useQueryClient();
  const abortControllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn({ jobs, name }: ExportRequest) {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      setProgress(null);
      const orderJobs = await fetchWholeOrders(jobs);
      signal.throwIfAborted();
      const backend = createExportBackend(signal);
      return runExport(orderJobs, {
        name,
        backend,
        signal,
        saveFile: downloadStream,
        onProgress: setProgress,
      });
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.rangeJobs }),
    meta: { isErrorHandled: () => true },
  });

  /** Cancels a running export. */
  function close() {
    abortControllerRef.current?.abort();
    mutation.reset();
  }

  return { mutation, progress, close };
}
export type ExportController = ReturnType<typeof useExport>;

export function useMarkExported() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (jobs: ArchivedJob[]) => markJobsExported(createExportBackend(), jobs),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.rangeJobs }),
  });
}
