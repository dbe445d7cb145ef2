import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { FactRow } from '../../components/fact-row/FactRow';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { CATEGORY_LABELS } from '../../features/gear/categories';
import type { GearItem } from '../../features/records/types';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useServices } from '../../hooks/useServices';

export const GearFacts = ({ gear, kitNames }: { gear: GearItem; kitNames: string }) => {
  const { dates } = useServices();
  const money = useMoneyFormatter();
  return (
    <View>
      <SectionTitle title="Details" />
      <FactRow label="Category" value={CATEGORY_LABELS[gear.category]} />
      {gear.brand ? <FactRow label="Brand" value={gear.brand} /> : null}
      {gear.model ? <FactRow label="Model" value={gear.model} /> : null}
      <FactRow label="Serial" value={gear.serial ?? 'None saved'} variant={gear.serial ? 'code' : 'body'} />
      <FactRow label="High-value" value={gear.highValue ? 'Yes' : 'No'} />
      {gear.value !== null && <FactRow label="Value" value={money.format(gear.value)} />}
      {gear.purchaseDate ? (
        <FactRow label="Purchased" value={dates.formatDate(parseISO(gear.purchaseDate))} />
      ) : null}
      <FactRow label="Kits" value={kitNames || 'None'} />
    </View>
  );
};
