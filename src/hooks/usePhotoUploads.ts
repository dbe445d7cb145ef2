import { useEffect } from 'react';
import { showErrorToast } from '../components/toast/toast';
import { useAccountPhotos } from './useAccountPhotos';

/** Uploads the account's photos while the caller is mounted, and reports those that the server refuses. */
export function usePhotoUploads(): void {
  const photos = useAccountPhotos();

  useEffect(() => photos.start(), [photos]);

  useEffect(
    () =>
      photos.uploads.state.subscribe((state, previous) => {
        if (state.isQuotaExceeded && !previous.isQuotaExceeded)
          showErrorToast('Your photo storage is full. Delete old shoots to make room.');
        if (state.refusedCount > previous.refusedCount)
          showErrorToast("A photo is damaged and couldn't be backed up.");
      }),
    [photos],
  );
}
