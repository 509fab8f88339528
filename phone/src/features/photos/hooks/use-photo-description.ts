import type { Photo } from '@glazeday/domain/photo';
import { useTranslation } from 'react-i18next';

/** The text that screen readers announce for the photo at `index`. */
export function usePhotoDescription(photo: Photo, index: number): string {
  const { t } = useTranslation();
  return t('photos.description', {
    position: index + 1,
    category: t(`photos.category.${photo.category}`),
    syncState: t(`common.syncState.${photo.syncState}`),
  });
}
