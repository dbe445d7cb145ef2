import { View } from 'react-native';
import { sortShootItems } from '../../features/packing/checklist';
import type { ShootItem } from '../../features/records/types';
import { SectionTitle } from '../section-title/SectionTitle';
import { ItemOutcomeRow } from './ItemOutcomeRow';

export const ItemOutcomeSection = ({ title, items }: { title: string; items: ShootItem[] }) =>
  items.length > 0 && (
    <View>
      <SectionTitle title={title} count={items.length} />
      {sortShootItems(items).map((item) => (
        <ItemOutcomeRow key={item.id} item={item} />
      ))}
    </View>
  );
