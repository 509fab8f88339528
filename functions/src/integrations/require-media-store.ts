import type { MediaStore } from '@glazeday/domain/media-store';

export function requireMediaStore(mediaStore: MediaStore | null): MediaStore {
  if (mediaStore) return mediaStore;
  throw new Error(
    'No media store is plugged in, so photos and signatures could not be stored. ' +
      'Set mediaStore in functions/src/integrations/company-integrations.ts; see docs/deploy.md.',
  );
}
