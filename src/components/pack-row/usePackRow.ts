import { formatFlagLabel } from '../../features/gear/gearStatus';
import { findSerialSuffix } from '../../features/packing/checklist';
import {
  describePartialCount,
  describeSerialSuffix,
  describeUnpackLoss,
  describeVerification,
} from '../../features/packing/describeItem';
import {
  isPartlyPacked,
  needsVerification,
  packItem,
  unpackItem,
} from '../../features/packing/packingChanges';
import type { ShootItem } from '../../features/records/types';
import { joinDetails } from '../../features/text/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommit } from '../../hooks/useCommit';
import { useGearFlag } from '../../hooks/useGearFlag';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { Tone } from '../../theme/theme';
import { useConfirm } from '../confirm-dialog/ConfirmProvider';
import { FLAG_TONES } from '../flag-badge/FlagBadge';

/** What an item's row says and does on Pack and at the gate. A tap packs every unit, through Verify if it is high-value, or unpacks them. */
export function usePackRow(item: ShootItem) {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const confirm = useConfirm();
  const { haptics } = useServices();
  const serialSuffix = useRecords((records) => findSerialSuffix(records, item));
  const { flag, flagText } = useGearFlag(item.gearId);

  function packAllUnits() {
    if (needsVerification(item)) navigation.navigate('Verify', { shootItemId: item.id });
    else if (commit((records) => packItem(records, item.id))) haptics.play('tap');
  }

  async function unpackAllUnits() {
    const message = describeUnpackLoss(item);
    const title = `Unpack ${item.nameSnapshot}?`;
    if (
      message &&
      !(await confirm({
        title,
        message,
        confirmLabel: 'Unpack',
        cancelLabel: 'Keep it packed',
        variant: 'caution',
      }))
    )
      return;
    if (commit((records) => unpackItem(records, item.id))) haptics.play('tap');
  }

  const countTone: Tone = isPartlyPacked(item) ? 'warning' : 'muted';
  const rowProps = {
    role: 'checkbox',
    isChecked: item.packed,
    titleTone: item.packed ? 'muted' : 'foreground',
    detail: joinDetails(
      describePartialCount(item),
      flagText,
      needsVerification(item) ? 'High-value · photo needed' : describeVerification(item),
      !item.required && 'Optional',
      describeSerialSuffix(serialSuffix),
    ),
    detailTone: flag ? FLAG_TONES[flag.kind] : countTone,
    statusLabel: flag && formatFlagLabel(flag),
    onPress: item.packed ? unpackAllUnits : packAllUnits,
  } as const;
  return { rowProps, flag };
}
