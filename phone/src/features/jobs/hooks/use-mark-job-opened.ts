import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useEngine, usePorts } from '../../../root/app-context';

/** Also marks the job on leaving, so that a change that arrives meanwhile is shown until then. */
export function useMarkJobOpened(jobId: string): void {
  const engine = useEngine();
  const { reportError } = usePorts();
  useFocusEffect(
    useCallback(() => {
      function markOpened() {
        // A lock also closes the screen, after the store is gone.
        if (engine.state.getState().phase !== 'active') return;
        engine.markJobOpened(jobId).catch(reportError);
      }
      markOpened();
      return markOpened;
    }, [engine, jobId, reportError]),
  );
}
