import { useCallback } from 'react';
import { useAccountPhotos } from './useAccountPhotos';

/** Returns a function that reads a photo as a small JPEG data URI, or as `null` if it is not available now. */
export function usePhotoDataUriReader(): (photoPath: string) => Promise<string | null> {
  const photos = useAccountPhotos();
  return useCallback((photoPath) => photos.readDataUri(photoPath), [photos]);
}
