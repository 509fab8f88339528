import { MAX_PHOTOS_PER_JOB } from '@glazeday/domain/photo';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import type { PhotoCapture } from '../capture-store';

interface CaptureActionsProps {
  capture: PhotoCapture;
  freeSlotCount: number;
}

export function CaptureActions({ capture, freeSlotCount }: CaptureActionsProps) {
  const { t } = useTranslation();

  if (freeSlotCount === 0) {
    return (
      <Text variant="strong" color="ink-muted" className="py-2 text-center">
        {t('photos.limitReached', { limit: MAX_PHOTOS_PER_JOB })}
      </Text>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {!capture.progress && (
        <Button
          variant="outline"
          className="grow"
          label={t('photos.pick')}
          isDisabled={capture.isBusy}
          onPress={() => void capture.pickPhotos('library', freeSlotCount)}
        />
      )}
      <Button
        className="grow"
        icon={Camera}
        label={capture.progress ? t('photos.preparing', capture.progress) : t('photos.take')}
        isBusy={capture.isBusy}
        onPress={() => void capture.pickPhotos('camera', freeSlotCount)}
      />
    </View>
  );
}
