import { and, eq, sql } from 'drizzle-orm';
import { shootItems } from '../sync/tables.js';
import { photos } from './tables.js';

const PATH_PREFIX = 'photos/';

export type PhotoKey = { ownerId: string; id: string };

/** The value of `shootItem.verifiedPhotoPath` that refers to the photo. */
export const getPhotoPath = (id: string) => PATH_PREFIX + id;

export const getFileKey = ({ ownerId, id }: PhotoKey) => `${ownerId}_${id}.jpg`;

export const hasKey = ({ ownerId, id }: PhotoKey) => and(eq(photos.ownerId, ownerId), eq(photos.id, id));

export const photoPath = sql`${PATH_PREFIX} || ${photos.id}`;

export const isUnreferenced = sql`not exists (
  select from ${shootItems}
  where ${shootItems.ownerId} = ${photos.ownerId} and ${shootItems.verifiedPhotoPath} = ${photoPath}
)`;

/** Replaced or deleted by the user. A reference that arrives before the file is deleted restores the photo. */
export const isRemoved = sql`(${photos.releasedAt} is not null and ${isUnreferenced})`;
