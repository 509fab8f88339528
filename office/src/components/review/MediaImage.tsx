import type { MediaSize } from '@glazeday/domain/api/media';
import { cx } from 'class-variance-authority';
import { ImageOff } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useMedia } from '../../hooks/use-media';
import { Skeleton } from '../ui/States';

interface ImageProps {
  alt: string;
  /** Must set the size, which the loading and error states share. */
  className: string;
}

function BlobImage({ blob, alt, className }: ImageProps & { blob: Blob }) {
  const attachBlob = useCallback(
    (image: HTMLImageElement) => {
      const url = URL.createObjectURL(blob);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
  return <img ref={attachBlob} alt={alt} className={className} />;
}

/** Files have no public URL, so the image is fetched with the member's token. */
export function MediaImage({
  id,
  size,
  ...imageProps
}: ImageProps & { id: string; size: MediaSize }) {
  const { t } = useTranslation();
  const { data: blob, isError } = useMedia(id, size);

  if (blob) return <BlobImage blob={blob} {...imageProps} />;
  if (!isError) return <Skeleton className={imageProps.className} />;
  return (
    <div
      className={cx(
        'flex flex-col items-center justify-center gap-1 bg-ground p-2 text-center text-xs text-ink-muted',
        imageProps.className,
      )}
    >
      <ImageOff className="size-5" />
      {t('review.imageFailed')}
    </div>
  );
}
