import { MAX_PHOTOS_PER_JOB, photoCategorySchema } from '@glazeday/domain/photo';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import type { PhotoCapture } from '../capture-store';
import { CaptureProblems } from '../components/CaptureProblems';
import { DraftPreview } from '../components/DraftPreview';

interface PhotoReviewScreenProps {
  street: string;
  capture: PhotoCapture;
  /** For the selected category. */
  freeSlotCount: number;
}

export function PhotoReviewScreen({ street, capture, freeSlotCount }: PhotoReviewScreenProps) {
  const { t } = useTranslation();
  const { drafts, category, problems, progress, isBusy } = capture;
  const count = drafts.length;
  const needsReservedSlot = category === 'damage' && count > freeSlotCount && !isBusy;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  usePreventRemove(true, () => setIsConfirmingDiscard(!isBusy));

  const footer = (
    <>
      <ChoiceGroup
        label={t('photos.review.category', { count })}
        options={photoCategorySchema.options.map((value) => ({
          value,
          label: t(`photos.category.${value}`),
        }))}
        value={category}
        onChange={capture.setCategory}
      />
      {needsReservedSlot && (
        <Text role="alert" variant="strong" color="danger">
          {t('photos.review.slotReserved', { limit: MAX_PHOTOS_PER_JOB })}
        </Text>
      )}
      <Button
        label={progress ? t('photos.preparing', progress) : t('photos.review.save', { count })}
        isBusy={isBusy}
        isDisabled={needsReservedSlot}
        onPress={() => void capture.saveDrafts()}
      />
    </>
  );

  return (
    <Screen title={t('photos.review.title', { count })} subtitle={street} footer={footer}>
      {problems.length > 0 && <CaptureProblems problems={problems} />}
      <DraftPreview capture={capture} />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirmingDiscard}
        title={t('photos.review.discardTitle', { count })}
        message={t('photos.review.discardMessage')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('photos.review.keep')}
        onConfirm={() => void capture.discardDrafts(drafts)}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}
