import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useEngine, usePorts } from '../../../root/app-context';
import { captureSignature } from '../api/capture-signature';
import type { SignatureFormValues } from '../signature-form';
import type { JobSnapshot } from './use-job-snapshot';

export function useSaveSignature(snapshot: JobSnapshot, canvasRef: RefObject<View | null>) {
  const { t } = useTranslation();
  const engine = useEngine();
  const { temporaryFiles, reportError } = usePorts();

  async function saveSignature(values: SignatureFormValues) {
    const { signerName, signerRole, acceptance, reservations, extraWork } = values;
    const statement = t(`signature.statement.${acceptance}`);
    const uri = await captureSignature(canvasRef);
    try {
      return await engine.addSignature({
        jobId: snapshot.jobId,
        visit: snapshot.visit,
        uri,
        signerName,
        signerRole,
        acceptance,
        reservations,
        summary: { ...snapshot.summary, extraWork, statement },
      });
    } finally {
      temporaryFiles.remove(uri);
    }
  }

  return useMutation({ mutationFn: saveSignature, onError: (error) => reportError(error) });
}
