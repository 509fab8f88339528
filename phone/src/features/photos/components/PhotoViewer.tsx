import type { Photo } from '@glazeday/domain/photo';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { SyncStatePill } from '../../../components/SyncStatePill';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';
import { usePhotoDescription } from '../hooks/use-photo-description';
import { StoredPhoto } from './StoredPhoto';
import { ZoomView } from './ZoomView';

interface PhotoViewerProps {
  photos: Photo[];
  photo: Photo;
  onSelect: (photo: Photo) => void;
  onClose: () => void;
}

export function PhotoViewer({ photos, photo, onSelect, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const insets = useSafeAreaInsets();
  const index = photos.indexOf(photo);
  const description = usePhotoDescription(photo, index);

  function selectAdjacentPhoto(indexOffset: number) {
    onSelect(photos.at((index + indexOffset) % photos.length) ?? photo);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={description}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View className="flex-1 bg-chrome" style={{ paddingBottom: insets.bottom }}>
          <Header
            title={t(`photos.category.${photo.category}`)}
            subtitle={formatDateTime(photo.takenAt)}
            leading={<IconButton isOnChrome icon={X} label={t('common.close')} onPress={onClose} />}
          />
          <ZoomView key={photo.id} label={description} onSwipe={selectAdjacentPhoto}>
            <StoredPhoto photo={photo} size="original" />
          </ZoomView>
          <View className="flex-row items-center justify-between gap-3 px-5 py-4">
            <IconButton
              isOnChrome
              icon={ChevronLeft}
              label={t('photos.viewer.previous')}
              onPress={() => selectAdjacentPhoto(-1)}
            />
            <View className="shrink gap-1">
              <Text variant="strong" color="on-chrome" className="text-center">
                {t('photos.position', { position: index + 1, total: photos.length })}
              </Text>
              <SyncStatePill syncState={photo.syncState} />
            </View>
            <IconButton
              isOnChrome
              icon={ChevronRight}
              label={t('photos.viewer.next')}
              onPress={() => selectAdjacentPhoto(1)}
            />
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
