import type { Job } from '@glazeday/domain/job';
import type { Photo } from '@glazeday/domain/photo';
import { cx } from 'class-variance-authority';
import { EyeOff } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pills';
import { MediaImage } from './MediaImage';
import { PhotoLightbox } from './PhotoLightbox';

interface PhotoTileProps {
  photo: Photo;
  isExcluded: boolean;
  onOpen: () => void;
}

function PhotoTile({ photo, isExcluded, onOpen }: PhotoTileProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <button
      type="button"
      aria-haspopup="dialog"
      className="relative block w-full overflow-hidden rounded-lg border hover:border-action hover:shadow-md"
      onClick={onOpen}
    >
      <MediaImage
        id={photo.id}
        size="thumbnail"
        alt=""
        className={cx('aspect-4/3 w-full object-cover', isExcluded && 'grayscale')}
      />
      <span className="flex justify-between gap-2 px-2 py-1.5 text-xs">
        <span className="font-medium">{t(`review.photos.category.${photo.category}`)}</span>
        <span className="text-ink-muted tabular-nums">{formatTime(photo.takenAt)}</span>
      </span>
      {isExcluded && (
        <span className="absolute top-1.5 left-1.5 flex">
          <Pill icon={EyeOff}>{t('review.photos.excluded')}</Pill>
        </span>
      )}
    </button>
  );
}

export function PhotoGrid({ job, photos }: { job: Job; photos: readonly Photo[] }) {
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const sortedPhotos = photos.toSorted((left, right) => left.takenAt.localeCompare(right.takenAt));
  const openPhoto = photos.find((photo) => photo.id === openPhotoId);

  return (
    <Card
      title={t('review.photos.title')}
      action={photos.length > 0 && <Pill>{photos.length}</Pill>}
    >
      {photos.length === 0 && <p className="text-ink-muted">{t('review.photos.empty')}</p>}
      <ul className="grid grid-cols-[repeat(auto-fill,minmax(8.75rem,1fr))] gap-3">
        {sortedPhotos.map((photo) => (
          <li key={photo.id}>
            <PhotoTile
              photo={photo}
              isExcluded={job.excludedRecordIds.includes(photo.id)}
              onOpen={() => setOpenPhotoId(photo.id)}
            />
          </li>
        ))}
      </ul>
      {openPhoto && (
        <PhotoLightbox
          job={job}
          photos={sortedPhotos}
          photo={openPhoto}
          onSelect={setOpenPhotoId}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </Card>
  );
}
