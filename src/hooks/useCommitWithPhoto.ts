import type { RecordChange, RecordReader } from '../features/records/types';
import { getPhotoPath } from '../features/verify/photoPath';
import { useAccountPhotos } from './useAccountPhotos';
import { useCommit } from './useCommit';
import { useServices } from './useServices';

type GetChanges = (records: RecordReader, photoPath: string) => RecordChange[];

/** Like `useCommit`, for changes that refer to a new photo. It saves both or neither. */
export function useCommitWithPhoto(): (photoUri: string, getChanges: GetChanges) => boolean {
  const commit = useCommit();
  const { createId } = useServices();
  const { uploads } = useAccountPhotos();

  return (photoUri, getChanges) => {
    const photoId = createId();
    const isSaved = commit((records) => {
      const changes = getChanges(records, getPhotoPath(photoId));
      // The file is stored first, so that a crash cannot leave a reference to a photo that no device has.
      uploads.add(photoId, photoUri);
      return changes;
    });
    if (!isSaved) uploads.remove(photoId);
    return isSaved;
  };
}
