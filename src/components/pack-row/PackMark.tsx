import Minus from 'lucide-react-native/icons/minus';
import { isPartlyPacked } from '../../features/packing/packingChanges';
import type { ShootItem } from '../../features/records/types';
import { CheckMark } from '../check-mark/CheckMark';

export const PackMark = ({ item }: { item: ShootItem }) =>
  isPartlyPacked(item) ? (
    <CheckMark isChecked icon={Minus} tone="warning" />
  ) : (
    <CheckMark isChecked={item.packed} />
  );
