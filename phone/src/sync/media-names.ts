import type { MediaSize } from '@glazeday/domain/api/media';

/** A signature is small, so one file serves both sizes. */
export function getMediaFileName(kind: 'photo' | 'signature', id: string, size: MediaSize): string {
  if (kind === 'signature') return `${id}.png`;
  return size === 'thumbnail' ? `${id}.thumbnail.jpg` : `${id}.jpg`;
}
