import type { ShootItem } from '../records/types';

/** How a high-value item was checked, in the user's words. */
export function describeVerification({
  verifyResult,
  verifiedPhotoPath,
  overrideReason,
}: ShootItem): string | undefined {
  if (verifyResult === 'match') return 'Serial matched';
  if (verifyResult === 'mismatch_override') return `Override: ${overrideReason}`;
  return verifiedPhotoPath ? 'Photo taken' : undefined;
}

export const describeSerialSuffix = (suffix: string | undefined): string | undefined =>
  suffix && `serial ends ${suffix}`;
