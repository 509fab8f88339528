import { router } from 'expo-router';
import { useEffect } from 'react';
import { useEngine, usePorts } from '../../../root/app-context';
import type { SyncEngine } from '../../../sync/engine-types';

async function openPendingCapture(engine: SyncEngine): Promise<void> {
  const pendingCapture = await engine.getPendingCapture();
  if (!pendingCapture) return;

  if (await engine.getJobDetail(pendingCapture.jobId)) {
    router.navigate(`/job/${pendingCapture.jobId}/photos`);
  } else {
    await engine.setPendingCapture(null);
  }
}

/** Returns to the Photos screen if the system terminated the app during a capture. */
export function usePendingCaptureRedirect(): void {
  const engine = useEngine();
  const { reportError } = usePorts();

  useEffect(() => {
    openPendingCapture(engine).catch(reportError);
  }, [engine, reportError]);
}
