import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ComponentType, memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { CATEGORY_LABELS } from '../../features/gear/categories';
import { listChecklistKeys } from '../../features/packing/checklist';
import type { GearCategory, RecordReader, ShootItem } from '../../features/records/types';
import { useRecords } from '../../hooks/useRecords';
import { EmptyView } from '../empty-view/EmptyView';
import { OptionGroup } from '../option-group/OptionGroup';
import { RecordList } from '../screen/RecordList';
import { SectionTitle } from '../section-title/SectionTitle';

const FILTER_MIN_ITEM_COUNT = 13;

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'remaining', label: 'Remaining' },
] as const;

type ItemSource = {
  listItems(records: RecordReader): readonly ShootItem[];
  isComplete(item: ShootItem): boolean;
};

const isCategory = (key: string): key is GearCategory => key in CATEGORY_LABELS;

const CategoryTitle = ({ category, listItems, isComplete }: ItemSource & { category: GearCategory }) => {
  const count = useRecords((records) => {
    const items = listItems(records).filter((item) => item.categorySnapshot === category);
    return `${items.filter(isComplete).length}/${items.length}`;
  });
  return <SectionTitle title={CATEGORY_LABELS[category]} count={count} />;
};

type RowProps = { itemId: string; Row: ComponentType<{ item: ShootItem }> };

const ChecklistRow = memo(function ChecklistRow({ itemId, Row }: RowProps) {
  const item = useRecords((records) => records.get('shootItem', itemId));
  return item ? <Row item={item} /> : null;
});

type Props = ItemSource & Pick<RowProps, 'Row'> & { footer?: ReactElement };

/** A shoot's items by category. Each row and title subscribes alone, so a toggle renders only those. */
export const Checklist = ({ Row, footer, ...source }: Props) => {
  const [filter, setFilter] = useState<'all' | 'remaining'>('all');
  const hasFilter = useRecords((records) => source.listItems(records).length >= FILTER_MIN_ITEM_COUNT);
  const isFiltered = hasFilter && filter === 'remaining';
  const keys = useRecords((records) =>
    listChecklistKeys(source.listItems(records).filter((item) => !(isFiltered && source.isComplete(item)))),
  );

  return (
    <>
      {hasFilter && (
        <View className="px-4 pt-2">
          <OptionGroup
            label="Show"
            options={FILTER_OPTIONS}
            value={filter}
            optionClassName="basis-0"
            onChange={setFilter}
          />
        </View>
      )}
      {keys.length === 0 ? (
        <EmptyView
          artwork={ListChecks}
          title="Nothing remaining"
          message="Every item on this list is checked."
        />
      ) : (
        <RecordList
          // A new list starts at the top, where the other filter's scroll offset would hide rows.
          key={filter}
          data={keys}
          ListFooterComponent={footer}
          keyExtractor={(key) => key}
          getItemType={(key) => (isCategory(key) ? 'title' : 'item')}
          renderItem={({ item: key }) =>
            isCategory(key) ? (
              <CategoryTitle category={key} {...source} />
            ) : (
              <ChecklistRow itemId={key} Row={Row} />
            )
          }
        />
      )}
    </>
  );
};
