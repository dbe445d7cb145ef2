import { useEffect, useState } from 'react';
import { findPhotoId } from '../features/verify/photoPath';
import { getBackoffMs } from '../services/sync/SyncScheduler';
import { useAccountPhotos, useUploadState } from './useAccountPhotos';
import { useServices } from './useServices';

/** `uri` is `undefined` during the first load, and `null` while the photo has not arrived. */
export function useStoredPhoto(photoPath: string): { uri: string | null | undefined; isWaiting: boolean } {
  const photos = useAccountPhotos();
  const { network } = useServices();
  const isWaiting = useUploadState((state) => state.waitingIds.includes(findPhotoId(photoPath) ?? ''));
  const [loaded, setLoaded] = useState<{ photoPath: string; uri: string | null }>();
  const [reconnectCount, setReconnectCount] = useState(0);

  useEffect(
    () => network.subscribe((isConnected) => isConnected && setReconnectCount((count) => count + 1)),
    [network],
  );

  // An upload moves the file, so `isWaiting` starts a new load, as a reconnect does.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isCancelled = false;
    async function loadPhoto(attemptCount: number) {
      const uri = await photos.loadUri(photoPath);
      if (isCancelled) return;
      setLoaded({ photoPath, uri });
      if (uri === null)
        timer = setTimeout(() => void loadPhoto(attemptCount + 1), getBackoffMs(attemptCount, null));
    }
    void loadPhoto(1);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [photos, photoPath, isWaiting, reconnectCount]);

  return { uri: loaded?.photoPath === photoPath ? loaded.uri : undefined, isWaiting };
}
