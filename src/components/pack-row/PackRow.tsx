import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Pressable, View } from 'react-native';
import { isPartlyPacked, needsVerification } from '../../features/packing/packingChanges';
import type { ShootItem } from '../../features/records/types';
import { appendQuantity } from '../../features/text/text';
import { AppText } from '../app-text/AppText';
import { useOpenItemSheet } from '../checklist/ItemSheetHost';
import { FlagBadge } from '../flag-badge/FlagBadge';
import { Icon } from '../icon/Icon';
import { ListRow } from '../list-row/ListRow';
import { PackMark } from './PackMark';
import { usePackRow } from './usePackRow';

const CountButton = ({ item }: { item: ShootItem }) => {
  const openItemSheet = useOpenItemSheet();
  const isPartial = isPartlyPacked(item);
  return (
    <Pressable
      role="button"
      aria-label={`Count ${item.nameSnapshot}, ${item.packedCount} of ${item.quantity} packed`}
      className="min-h-12 min-w-12 justify-center self-stretch pl-2 active:opacity-50"
      onPress={() => openItemSheet(item.id)}
    >
      <View className={`min-w-11 border-2 px-1.5 py-0.5 ${isPartial ? 'border-warning' : 'border-outline'}`}>
        <AppText variant="heading" tone={isPartial ? 'warning' : 'foreground'} className="text-center">
          {isPartial ? `${item.packedCount}/${item.quantity}` : `x${item.quantity}`}
        </AppText>
      </View>
    </Pressable>
  );
};

/** An item on Pack. A line of several units has a button that sets how many are packed, once it needs no verification. */
export const PackRow = ({ item }: { item: ShootItem }) => {
  const { rowProps, flag } = usePackRow(item);
  const isUnverified = needsVerification(item);
  const hasCountButton = item.quantity > 1 && !isUnverified;
  const verificationIcon = item.highValue && <Icon source={isUnverified ? ScanLine : ShieldCheck} />;
  return (
    <ListRow
      {...rowProps}
      title={hasCountButton ? item.nameSnapshot : appendQuantity(item.nameSnapshot, item.quantity)}
      leading={<PackMark item={item} />}
      trailing={flag ? <FlagBadge flag={flag} /> : verificationIcon}
      action={hasCountButton && <CountButton item={item} />}
    />
  );
};
