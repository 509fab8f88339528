import type { Photo } from '@glazeday/domain/photo';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CompactView } from '../../../components/CompactView';
import { SyncStatePill } from '../../../components/SyncStatePill';
import { Text } from '../../../components/Text';
import { usePhotoDescription } from '../hooks/use-photo-description';
import { StoredPhoto } from './StoredPhoto';

interface PhotoTileProps {
  photo: Photo;
  index: number;
  onPress: () => void;
}

export function PhotoTile({ photo, index, onPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const description = usePhotoDescription(photo, index);

  return (
    <Pressable
      role="button"
      aria-label={description}
      onPress={onPress}
      className="m-1.5 overflow-hidden rounded-2xl border border-line bg-card active:opacity-70"
    >
      <View className="aspect-[4/3] bg-line">
        <StoredPhoto photo={photo} size="thumbnail" />
      </View>
      <CompactView className="gap-1 p-2.5">
        <Text variant="strong">{t(`photos.category.${photo.category}`)}</Text>
        <SyncStatePill syncState={photo.syncState} />
      </CompactView>
    </Pressable>
  );
}
