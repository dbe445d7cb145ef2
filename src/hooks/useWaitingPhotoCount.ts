import { useUploadState } from './useAccountPhotos';

/** The number of photos that only this phone has. */
export const useWaitingPhotoCount = (): number => useUploadState((state) => state.waitingIds.length);
