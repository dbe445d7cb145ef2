const PHOTO_PATH_PATTERN = /^photos\/([0-9a-f-]{36})$/;

/** The value of `verifiedPhotoPath`. It is the same on every device, and relative to the server's address. */
export const getPhotoPath = (photoId: string): string => `photos/${photoId}`;

/** A synced path is free text, so only a well-formed id may become part of a file name or a URL. */
export const findPhotoId = (photoPath: string): string | undefined => PHOTO_PATH_PATTERN.exec(photoPath)?.[1];
