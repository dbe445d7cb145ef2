import type { ShootItem } from '../records/types';
import { isFlaggedAtWrap } from '../wrap/wrapProgress';
import { isPartlyPacked, isVerified } from './packingChanges';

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

export const describePartialCount = (item: ShootItem): string | undefined =>
  isPartlyPacked(item) ? `${item.packedCount} of ${item.quantity} packed` : undefined;

/** What `unpackItem` would discard that one more tap cannot restore, if anything. */
export function describeUnpackLoss(item: ShootItem): string | undefined {
  const sentences = [
    isVerified(item) && "You'll need to verify it again to pack it.",
    isFlaggedAtWrap(item) && `Its ${item.wrapResult} flag from this wrap is removed.`,
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}
