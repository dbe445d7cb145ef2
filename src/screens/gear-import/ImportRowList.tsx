import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { CategoryIcon } from '../../components/category-icon/CategoryIcon';
import { ListRow } from '../../components/list-row/ListRow';
import { OptionGroup } from '../../components/option-group/OptionGroup';
import { RecordList } from '../../components/screen/RecordList';
import { CATEGORY_LABELS } from '../../features/gear/categories';
import type { ImportPlan, ReadyRow, SkippedRow } from '../../features/gear-csv/planGearImport';
import { joinDetails, truncateText } from '../../features/text/text';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useServices } from '../../hooks/useServices';
import { LIMITS } from '../../services/api/generated/constants';

const GROUPS = [
  { value: 'readyRows', label: 'New', emptyText: 'No new gear in this file.' },
  { value: 'duplicateRows', label: 'Duplicates', emptyText: 'No duplicates.' },
  { value: 'problemRows', label: 'Problems', emptyText: 'Every row can be read.' },
] as const;

type GroupName = (typeof GROUPS)[number]['value'];

function getInitialGroupName(plan: ImportPlan | undefined): GroupName {
  if (plan?.problemRows.length) return 'problemRows';
  return plan?.readyRows.length === 0 ? 'duplicateRows' : 'readyRows';
}

type Props = { plan: ImportPlan | undefined; children: ReactNode };

/** The file's rows by outcome, which scroll together with `children` above them. */
export const ImportRowList = ({ plan, children }: Props) => {
  const { dates } = useServices();
  const money = useMoneyFormatter();
  const [chosenGroupName, setChosenGroupName] = useState<GroupName>();
  const groupName = chosenGroupName ?? getInitialGroupName(plan);
  const rows: (ReadyRow | SkippedRow)[] = plan?.[groupName] ?? [];

  const renderReadyRow = ({ fields }: ReadyRow) => (
    <ListRow
      title={fields.name}
      detail={joinDetails(
        CATEGORY_LABELS[fields.category],
        fields.highValue && 'High-value',
        fields.serial,
        fields.value !== null && money.format(fields.value),
        fields.purchaseDate && dates.formatDate(parseISO(fields.purchaseDate)),
      )}
      leading={<CategoryIcon category={fields.category} />}
    />
  );
  const renderSkippedRow = ({ rowNumber, name, reason }: SkippedRow) => (
    <ListRow
      title={joinDetails(`Row ${rowNumber}`, truncateText(name, LIMITS.gearNameLength))}
      detail={reason}
      detailTone={groupName === 'problemRows' ? 'danger' : 'warning'}
    />
  );

  return (
    <RecordList
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item: row }) => ('fields' in row ? renderReadyRow(row) : renderSkippedRow(row))}
      ListHeaderComponent={
        <View className="gap-4">
          {children}
          {plan && (
            <OptionGroup
              label="Rows"
              options={GROUPS.map(({ value, label }) => ({ value, label: `${label} ${plan[value].length}` }))}
              value={groupName}
              onChange={setChosenGroupName}
            />
          )}
          {plan && rows.length === 0 && (
            <AppText tone="muted">{GROUPS.find((group) => group.value === groupName)?.emptyText}</AppText>
          )}
        </View>
      }
    />
  );
};
