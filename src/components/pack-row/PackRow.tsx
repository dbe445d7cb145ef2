import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { formatFlagLabel } from '../../features/gear/gearStatus';
import { findSerialSuffix } from '../../features/packing/checklist';
import { describeSerialSuffix, describeVerification } from '../../features/packing/describeItem';
import { needsVerification, packItem, unpackItem } from '../../features/packing/packingChanges';
import type { ShootItem } from '../../features/records/types';
import { joinDetails } from '../../features/text/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommit } from '../../hooks/useCommit';
import { useGearFlag } from '../../hooks/useGearFlag';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../app-text/AppText';
import { CheckMark } from '../check-mark/CheckMark';
import { FLAG_TONES, FlagBadge } from '../flag-badge/FlagBadge';
import { Icon } from '../icon/Icon';
import { ListRow } from '../list-row/ListRow';

/** An item on Pack or at the gate. A tap packs or unpacks it, through Verify if it is high-value. */
export const PackRow = ({ item }: { item: ShootItem }) => {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const { haptics } = useServices();
  const serialSuffix = useRecords((records) => findSerialSuffix(records, item));
  const { flag, flagText } = useGearFlag(item.gearId);
  const isUnverified = needsVerification(item);

  function toggle() {
    if (!item.packed && isUnverified) navigation.navigate('Verify', { shootItemId: item.id });
    else if (commit((records) => (item.packed ? unpackItem(records, item.id) : packItem(records, item.id))))
      haptics.play('tap');
  }

  return (
    <ListRow
      role="checkbox"
      isChecked={item.packed}
      title={item.nameSnapshot}
      titleTone={item.packed ? 'muted' : 'foreground'}
      detail={joinDetails(
        flagText,
        isUnverified ? 'High-value · photo needed' : describeVerification(item),
        !item.required && 'Optional',
        describeSerialSuffix(serialSuffix),
      )}
      detailTone={flag ? FLAG_TONES[flag.kind] : 'muted'}
      statusLabel={joinDetails(
        item.quantity > 1 && `quantity ${item.quantity}`,
        flag && formatFlagLabel(flag),
      )}
      leading={<CheckMark isChecked={item.packed} />}
      trailing={
        <>
          {flag && <FlagBadge flag={flag} />}
          {item.quantity > 1 && <AppText variant="heading">x{item.quantity}</AppText>}
          {item.highValue && !flag && <Icon source={isUnverified ? ScanLine : ShieldCheck} />}
        </>
      }
      onPress={toggle}
    />
  );
};
