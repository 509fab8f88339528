import type { MediaSize } from '@glazeday/domain/api/media';
import { useQuery } from '@tanstack/react-query';
import { fetchMedia } from '../services/media';
import { queryKeys } from './query-keys';

export function useMedia(id: string, size: MediaSize) {
  return useQuery({
    queryKey: queryKeys.media(id, size),
    queryFn: ({ signal }) => fetchMedia(id, size, signal),
    // A stored file never changes.
    staleTime: Infinity,
  });
}
