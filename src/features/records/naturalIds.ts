import { v5 as createUuidV5 } from 'uuid';

// Stored records depend on this namespace and on the key formats below. Neither may change.
const NAMESPACE = '6f1c7a52-93be-4d0e-8a41-c25d7be0f3a9';

/** Two devices that do the same thing derive the same id, and so create one record. */
const deriveId = (...keyParts: string[]) => createUuidV5(keyParts.join(':'), NAMESPACE);

export const getKitItemId = (kitId: string, gearId: string) => deriveId('kitItem', kitId, gearId);
export const getShootItemId = (shootId: string, gearId: string) => deriveId('shootItem', shootId, gearId);
export const getWrapFlagId = (shootItemId: string) => deriveId('flagEvent', shootItemId);
export const getPreservedFlagId = (flagId: string, at: string) => deriveId('flagEvent', flagId, at);
export const getImportedShootId = (userId: string, eventId: string) => deriveId('shoot', userId, eventId);
export const ACCOUNT_SETTINGS_ID = deriveId('accountSettings');
