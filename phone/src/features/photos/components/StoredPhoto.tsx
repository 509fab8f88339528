import type { MediaSize } from '@glazeday/domain/api/media';
import type { Photo } from '@glazeday/domain/photo';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useMediaUri } from '../../../queries/hooks';
import { LocalImage } from './LocalImage';

/** A photo taken on another phone is downloaded first. */
export function StoredPhoto({ photo, size }: { photo: Photo; size: MediaSize }) {
  const { t } = useTranslation();
  const { data: uri, isError } = useMediaUri(photo.id, size);

  if (isError) {
    return (
      <View className="flex-1 items-center justify-center gap-2 bg-chrome p-3">
        <Icon icon={ImageOff} color="on-chrome-muted" size={28} />
        <Text variant="caption" color="on-chrome-muted" className="text-center">
          {t(photo.syncState === 'sent' ? 'photos.unavailable' : 'photos.missing')}
        </Text>
      </View>
    );
  }
  return <LocalImage uri={uri} contentFit={size === 'thumbnail' ? 'cover' : 'contain'} />;
}
