import { createHmac, hkdfSync } from 'node:crypto';

export type KeyedHash = (...parts: string[]) => string;

/** For values that an unkeyed hash would not hide, because they can be enumerated: addresses and short codes. */
export function createKeyedHash(hexKey: string): KeyedHash {
  const key = Buffer.from(hkdfSync('sha256', Buffer.from(hexKey, 'hex'), '', 'keyed hash', 32));
  return (...parts) => createHmac('sha256', key).update(JSON.stringify(parts)).digest('hex');
}
