import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import { ItemOutcomeSection } from '../../components/item-outcome-row/ItemOutcomeSection';
import { Verdict } from '../../components/verdict/Verdict';
import type { Shoot, ShootItem } from '../../features/records/types';
import { explainUncleanRun } from '../../features/wrap/explainUncleanRun';
import { isFlaggedAtWrap, listPendingItems } from '../../features/wrap/wrapProgress';

export const FlagSummary = ({ shoot, items }: { shoot: Shoot; items: readonly ShootItem[] }) => (
  <View className="gap-3 pt-6">
    <Verdict icon={Flag} tone="warning" title="Wrapped" message={explainUncleanRun(shoot, items)} />
    <ItemOutcomeSection title="Flagged" items={items.filter(isFlaggedAtWrap)} />
    <ItemOutcomeSection title="Not checked" items={listPendingItems(items)} />
    <ItemOutcomeSection
      title="Skipped at the gate"
      items={items.filter((item) => shoot.leftWithMissing.includes(item.id))}
    />
  </View>
);
