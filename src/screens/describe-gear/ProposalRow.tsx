import X from 'lucide-react-native/icons/x';
import { CategoryIcon } from '../../components/category-icon/CategoryIcon';
import { IconButton } from '../../components/icon-button/IconButton';
import { ListRow } from '../../components/list-row/ListRow';
import { CATEGORY_LABELS } from '../../features/gear/categories';
import type { GearPlan } from '../../features/gear-proposals/acceptProposals';
import { appendQuantity, joinDetails } from '../../features/text/text';

type Props = { plan: GearPlan; onPress(): void; onRemove(): void };

function describeReuse({ reusedGear, newGearNames }: GearPlan): string | undefined {
  if (newGearNames.length === 0) return 'Already in your gear';
  if (reusedGear.length > 0) return `${reusedGear.length} in your gear, ${newGearNames.length} new`;
  return newGearNames.length > 1 ? 'Numbered' : undefined;
}

export const ProposalRow = ({ plan, onPress, onRemove }: Props) => {
  const { name, quantity, category, highValue } = plan.item;
  return (
    <ListRow
      title={appendQuantity(name, quantity)}
      detail={joinDetails(CATEGORY_LABELS[category], highValue && 'High-value', describeReuse(plan))}
      leading={<CategoryIcon category={category} />}
      action={<IconButton icon={X} label={`Remove ${name}`} className="-mr-3" onPress={onRemove} />}
      onPress={onPress}
    />
  );
};
