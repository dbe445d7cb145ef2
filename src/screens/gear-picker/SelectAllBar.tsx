import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { Button } from '../../components/button/Button';
import { formatCount } from '../../features/text/text';

type Props = { gearIds: string[]; chosenIds: string[]; onChange(chosenIds: string[]): void };

/** Chooses or clears the listed `gearIds`. Choices that a search hides are kept. */
export const SelectAllBar = ({ gearIds, chosenIds, onChange }: Props) => {
  const listedIds = new Set(gearIds);
  const hiddenIds = chosenIds.filter((id) => !listedIds.has(id));
  const areAllChosen = chosenIds.length - hiddenIds.length === gearIds.length;
  return (
    <View className="flex-row flex-wrap items-center justify-between pl-4 pr-1.5">
      <AppText variant="caption" tone="muted">
        {formatCount(gearIds.length, 'item')}
      </AppText>
      <Button
        label={areAllChosen ? 'Select none' : 'Select all'}
        icon={areAllChosen ? ListX : ListChecks}
        variant="link"
        onPress={() => onChange(areAllChosen ? hiddenIds : [...hiddenIds, ...gearIds])}
      />
    </View>
  );
};
