import type { Job } from '@glazeday/domain/job';
import type { Photo } from '@glazeday/domain/photo';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { useRecordByline } from '../../hooks/use-record-byline';
import { IconButton } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ExclusionSwitch } from './ExclusionSwitch';
import { MediaImage } from './MediaImage';

interface PhotoLightboxProps {
  job: Job;
  photos: readonly Photo[];
  /** The element of `photos` that is shown. */
  photo: Photo;
  onSelect: (photoId: string) => void;
  onClose: () => void;
}

export function PhotoLightbox({ job, photos, photo, onSelect, onClose }: PhotoLightboxProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const formatByline = useRecordByline(job);
  const index = photos.indexOf(photo);
  const category = t(`review.photos.category.${photo.category}`);

  function selectAdjacentPhoto(offset: -1 | 1) {
    const adjacentPhoto = photos.at((index + offset) % photos.length);
    if (adjacentPhoto) onSelect(adjacentPhoto.id);
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === 'ArrowLeft') selectAdjacentPhoto(-1);
    if (event.key === 'ArrowRight') selectAdjacentPhoto(1);
  }

  return (
    <Dialog
      title={t('review.photos.position', { number: index + 1, total: photos.length })}
      description={[
        category,
        formatDateTime(photo.takenAt),
        formatByline(photo, photo.takenAt),
      ].join(' · ')}
      size="xl"
      onClose={onClose}
      onKeyDown={handleKeyDown}
      footer={
        <>
          <div className="mr-auto flex gap-2">
            <IconButton
              label={t('review.photos.previous')}
              icon={ChevronLeft}
              variant="secondary"
              onClick={() => selectAdjacentPhoto(-1)}
            />
            <IconButton
              label={t('review.photos.next')}
              icon={ChevronRight}
              variant="secondary"
              onClick={() => selectAdjacentPhoto(1)}
            />
          </div>
          <ExclusionSwitch label={t('review.photos.exclude')} job={job} recordId={photo.id} />
        </>
      }
    >
      <div className="overflow-hidden rounded-lg bg-chrome">
        <MediaImage
          id={photo.id}
          size="original"
          alt={category}
          className="h-[calc(100dvh-18rem)] w-full object-contain"
        />
      </div>
    </Dialog>
  );
}
