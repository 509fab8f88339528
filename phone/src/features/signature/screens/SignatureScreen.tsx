import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../../components/Button';
import { DiscardDialog } from '../../../components/ConfirmDialog';
import type { ScrollHandle } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import type { JobDetail } from '../../../sync/engine-types';
import { JobLoader } from '../../jobs/components/JobLoader';
import { AcceptanceCard } from '../components/AcceptanceCard';
import { EarlierSignatureBanner } from '../components/EarlierSignatureBanner';
import { SaveSignatureButton } from '../components/SaveSignatureButton';
import { SignaturePad } from '../components/SignaturePad';
import { WorkSummaryCard } from '../components/WorkSummaryCard';
import { useJobSnapshot } from '../hooks/use-job-snapshot';
import { useSaveSignature } from '../hooks/use-save-signature';
import {
  EMPTY_SIGNATURE_FORM,
  signatureFormSchema,
  type SignatureFormValues,
} from '../signature-form';
import { RefusalScreen } from './RefusalScreen';

type ScreenState = 'editing' | 'refusing' | 'confirming_discard' | 'discarded';

/** The customer holds the phone here: nothing internal and no other job may appear. */
function SignatureForm({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation();
  const snapshot = useJobSnapshot(detail.job);
  const scrollRef = useRef<ScrollHandle>(null);
  const padRef = useRef<View>(null);
  const canvasRef = useRef<View>(null);
  const saveMutation = useSaveSignature(snapshot, canvasRef);
  const form = useForm<SignatureFormValues>({
    resolver: zodResolver(signatureFormSchema),
    defaultValues: EMPTY_SIGNATURE_FORM,
  });
  const { isDirty } = form.formState;
  const [state, setState] = useState<ScreenState>('editing');
  const isFinished = state === 'discarded' || saveMutation.data === 'queued';

  usePreventRemove(state === 'refusing' || (isDirty && !isFinished), () =>
    setState(state === 'refusing' ? 'editing' : 'confirming_discard'),
  );

  // Navigating in an effect lets the render release the guard above first.
  useEffect(() => {
    if (isFinished) router.dismissTo(`/job/${snapshot.jobId}`);
  }, [isFinished, snapshot.jobId]);

  function showPad() {
    Keyboard.dismiss();
    scrollRef.current?.scrollToView(padRef.current);
  }

  if (state === 'refusing') {
    return (
      <RefusalScreen
        detail={detail}
        onReported={() => setState(isDirty ? 'confirming_discard' : 'discarded')}
      />
    );
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={t('signature.title')}
        footer={<SaveSignatureButton mutation={saveMutation} onSignatureMissing={showPad} />}
        scrollRef={scrollRef}
      >
        {saveMutation.isIdle && <EarlierSignatureBanner detail={detail} />}
        <WorkSummaryCard summary={snapshot.summary} />
        <AcceptanceCard />
        <View ref={padRef} collapsable={false}>
          <SignaturePad canvasRef={canvasRef} />
        </View>
        <Button
          variant="plain"
          label={t('signature.refusal.open')}
          isDisabled={saveMutation.isPending}
          onPress={() => setState('refusing')}
        />
        <DiscardDialog
          isOpen={state === 'confirming_discard'}
          onConfirm={() => setState('discarded')}
          onCancel={() => setState('editing')}
        />
      </Screen>
    </FormProvider>
  );
}

export function SignatureScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  return (
    <JobLoader jobId={jobId} title={t('signature.title')}>
      {(detail) => <SignatureForm key={jobId} detail={detail} />}
    </JobLoader>
  );
}
