import type { MediaSize } from '@glazeday/domain/api/media';
import { fetchFunction } from './backend';

/** `id` is the id of a photo or signature. */
export async function fetchMedia(id: string, size: MediaSize, signal?: AbortSignal): Promise<Blob> {
  const response = await fetchFunction(`media/${id}?size=${size}`, { signal });
  return response.blob();
}
