import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { AppText } from '../app-text/AppText';
import { IconButton } from '../icon-button/IconButton';

type Props = { label: string; value: number; min: number; max: number; onChange(value: number): void };

export const Stepper = ({ label, value, min, max, onChange }: Props) => (
  <View className="min-h-[60px] flex-row items-center border-b border-divider">
    <AppText className="flex-1">{label}</AppText>
    <IconButton
      icon={Minus}
      label={`${label}: fewer`}
      disabled={value <= min}
      className="border-2 border-outline"
      onPress={() => onChange(value - 1)}
    />
    <AppText aria-live="polite" variant="heading" className="min-w-14 text-center">
      {value}
    </AppText>
    <IconButton
      icon={Plus}
      label={`${label}: more`}
      disabled={value >= max}
      className="border-2 border-outline"
      onPress={() => onChange(value + 1)}
    />
  </View>
);
