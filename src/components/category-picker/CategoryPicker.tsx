import { View } from 'react-native';
import { CATEGORY_LABELS } from '../../features/gear/categories';
import type { GearCategory } from '../../features/records/types';
import { GEAR_CATEGORIES } from '../../services/api/generated/constants';
import { AppText } from '../app-text/AppText';
import { OptionGroup } from '../option-group/OptionGroup';

const OPTIONS = GEAR_CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

export const CategoryPicker = ({
  value,
  onChange,
}: {
  value: GearCategory;
  onChange(value: GearCategory): void;
}) => (
  <View className="gap-1.5">
    <AppText aria-hidden variant="caption" tone="muted">
      Category
    </AppText>
    <OptionGroup
      label="Category"
      options={OPTIONS}
      value={value}
      optionClassName="basis-[30%]"
      onChange={onChange}
    />
  </View>
);
