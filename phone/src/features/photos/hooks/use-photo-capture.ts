import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useEngine, usePorts } from '../../../root/app-context';
import { createCaptureStore, type PhotoCapture } from '../capture-store';

export function usePhotoCapture(jobId: string): PhotoCapture {
  const engine = useEngine();
  const { temporaryFiles, reportError } = usePorts();
  const [store] = useState(() =>
    createCaptureStore(jobId, { engine, temporaryFiles, reportError }),
  );

  useEffect(() => {
    void store.getState().recoverCapture();
  }, [store]);

  return useStore(store);
}
