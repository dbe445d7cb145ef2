import { type ReactElement, useMemo } from 'react';
import { CATEGORY_LABELS, groupByCategory } from '../../features/gear/categories';
import type { GearItem } from '../../features/records/types';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { RecordList } from '../screen/RecordList';
import { SectionTitle } from '../section-title/SectionTitle';

type Entry = GearItem | { id: string; title: string; count: number };

type Props = { gearItems: readonly GearItem[]; renderGear(gear: GearItem): ReactElement };

/** Gear under category titles. */
export const GearList = ({ gearItems, renderGear }: Props) => {
  const refreshProps = usePullToRefresh();
  const entries = useMemo(
    () =>
      groupByCategory(gearItems, (gear) => gear.category).flatMap(({ category, items }): Entry[] => [
        { id: category, title: CATEGORY_LABELS[category], count: items.length },
        ...items,
      ]),
    [gearItems],
  );
  return (
    <RecordList
      {...refreshProps}
      data={entries}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => ('title' in entry ? 'title' : 'gear')}
      renderItem={({ item: entry }) =>
        'title' in entry ? <SectionTitle title={entry.title} count={entry.count} /> : renderGear(entry)
      }
    />
  );
};
