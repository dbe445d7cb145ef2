import { Pressable } from 'react-native';
import type { Tone } from '../../theme/theme';
import { Icon, type IconSource } from '../icon/Icon';

type Props = {
  icon: IconSource;
  label: string;
  tone?: Tone;
  disabled?: boolean;
  className?: string;
  onPress(): void;
};

export const IconButton = ({ icon, label, tone, disabled, className = '', onPress }: Props) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    className={`h-12 w-12 items-center justify-center active:opacity-50 ${disabled ? 'opacity-40' : ''} ${className}`}
    onPress={() => onPress()}
  >
    <Icon source={icon} tone={tone} size={24} />
  </Pressable>
);
