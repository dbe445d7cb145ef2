import { View } from 'react-native';
import { OptionGroup } from '../../components/option-group/OptionGroup';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { SwitchRow } from '../../components/switch-row/SwitchRow';
import { usePreference, useServices } from '../../hooks/useServices';

const APPEARANCE_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'daylight', label: 'Daylight' },
  { value: 'system', label: 'Follow phone' },
] as const;

export const AppearanceSection = () => {
  const { preferences } = useServices();
  const { appearance, isScreenEffectOn } = usePreference((state) => state);
  return (
    <View>
      <SectionTitle title="Appearance" />
      <View className="pb-1 pt-3">
        <OptionGroup
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => preferences.setState({ appearance: value })}
        />
      </View>
      <SwitchRow
        title="Screen effect"
        detail="Faint scanlines in the dark theme"
        value={isScreenEffectOn}
        onChange={(value) => preferences.setState({ isScreenEffectOn: value })}
      />
    </View>
  );
};
