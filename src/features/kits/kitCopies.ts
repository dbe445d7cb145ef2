import { LIMITS } from '../../services/api/generated/constants';
import type { RecordReader } from '../records/types';
import { getShootDraft } from '../shoots/shootDraft';
import { truncateText } from '../text/text';
import { getKitDraft, type KitDraft } from './kitChanges';

const COPY_SUFFIX = ' copy';

export function getKitCopyDraft(records: RecordReader, kitId: string): KitDraft {
  const draft = getKitDraft(records, kitId);
  return {
    ...draft,
    name: truncateText(draft.name, LIMITS.kitNameLength - COPY_SUFFIX.length) + COPY_SUFFIX,
  };
}

/** A kit of the shoot's list, without the gear that has been deleted since. */
export function getKitDraftFromShoot(records: RecordReader, shootId: string): KitDraft {
  const { title, clientName, lines } = getShootDraft(records, shootId);
  return {
    name: truncateText(title, LIMITS.kitNameLength),
    clientName,
    lines: lines.filter((line) => records.get('gearItem', line.gearId)),
  };
}
