import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { CurrencyRow } from '../../components/currency-row/CurrencyRow';
import { FactRow } from '../../components/fact-row/FactRow';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { Viewfinder } from '../../components/viewfinder/Viewfinder';
import { summarizeInventory } from '../../features/insurance-report/inventorySummary';
import type { GearItem } from '../../features/records/types';
import { formatCount } from '../../features/text/text';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useRecords } from '../../hooks/useRecords';

const MAX_LARGE_TOTAL_LENGTH = 10;

type Props = { gearItems: readonly GearItem[]; photoCount: number | undefined };

export const ReportSummary = ({ gearItems, photoCount }: Props) => {
  const money = useMoneyFormatter();
  const flagCount = useRecords((records) => records.list('flagEvent').length);
  const { itemCount, totalValue, valueCount, serialCount } = useMemo(
    () => summarizeInventory(gearItems),
    [gearItems],
  );
  const totalText = money.format(totalValue);
  return (
    <View className="gap-2">
      <Viewfinder className="items-center px-3 py-6">
        <AppText
          variant={totalText.length > MAX_LARGE_TOTAL_LENGTH ? 'title' : 'figure'}
          className="text-center"
        >
          {totalText}
        </AppText>
        <AppText tone="muted">Total of {formatCount(itemCount, 'item')}</AppText>
      </Viewfinder>
      <View>
        <SectionTitle title="In the PDF" />
        <FactRow label="Values" value={`${valueCount} of ${itemCount}`} />
        <FactRow label="Serials" value={`${serialCount} of ${itemCount}`} />
        <FactRow label="Photos" value={String(photoCount ?? 'Counting')} />
        <FactRow label="Flags" value={String(flagCount)} />
        <CurrencyRow />
      </View>
    </View>
  );
};
