import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../app-text/AppText';
import { IconButton } from '../icon-button/IconButton';

type Props = { label: string; value: number; min: number; max: number; onChange(value: number): void };

export const Stepper = ({ label, value, min, max, onChange }: Props) => {
  function changeValue(newValue: number) {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(String(newValue));
  }

  return (
    <View className="min-h-[60px] flex-row items-center border-b border-divider">
      <AppText maxFontSizeMultiplier={1.7} className="flex-1 pr-2">
        {label}
      </AppText>
      <IconButton
        icon={Minus}
        label={`${label}: fewer`}
        disabled={value <= min}
        className="border-2 border-outline"
        onPress={() => changeValue(value - 1)}
      />
      <AppText variant="heading" className="min-w-14 text-center">
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        label={`${label}: more`}
        disabled={value >= max}
        className="border-2 border-outline"
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
};
