import Flag from 'lucide-react-native/icons/flag';
import { ItemOutcomeSection } from '../../components/item-outcome-row/ItemOutcomeSection';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Verdict } from '../../components/verdict/Verdict';
import type { Shoot, ShootItem } from '../../features/records/types';
import { formatCount } from '../../features/text/text';
import { getWrapProgress, isFlaggedAtWrap } from '../../features/wrap/wrapProgress';

function explainResult(shoot: Shoot, items: readonly ShootItem[]): string {
  const { flaggedCount, totalCount } = getWrapProgress(items);
  const skippedCount = shoot.leftWithMissing.length;
  if (flaggedCount > 0) return `${formatCount(flaggedCount, 'item is', 'items are')} flagged in your gear.`;
  if (skippedCount > 0)
    return `Not a clean run: you left without ${formatCount(skippedCount, 'required item')}.`;
  return totalCount === 0
    ? 'Not a clean run: nothing was packed.'
    : 'Not a clean run: an item was packed after the wrap.';
}

export const FlagSummary = ({ shoot, items }: { shoot: Shoot; items: readonly ShootItem[] }) => (
  <ScrollContent className="gap-3 pt-6">
    <Verdict icon={Flag} tone="warning" title="Wrapped" message={explainResult(shoot, items)} />
    <ItemOutcomeSection title="Flagged" items={items.filter(isFlaggedAtWrap)} />
    <ItemOutcomeSection
      title="Skipped at the gate"
      items={items.filter((item) => shoot.leftWithMissing.includes(item.id))}
    />
  </ScrollContent>
);
