import { ActivityIndicator, Pressable } from 'react-native';
import { type Tone, useTheme } from '../../theme/theme';
import { AppText } from '../app-text/AppText';
import { Icon, type IconSource } from '../icon/Icon';

const VARIANTS = {
  primary: { className: 'border-foreground bg-foreground', tone: 'background' },
  secondary: { className: 'border-foreground', tone: 'foreground' },
  caution: { className: 'border-dashed border-warning', tone: 'warning' },
  destructive: { className: 'border-dashed border-danger', tone: 'danger' },
  link: { className: 'border-transparent', tone: 'muted' },
  disabled: { className: 'border-outline', tone: 'muted' },
} satisfies Record<string, { className: string; tone: Tone }>;

export type ButtonVariant = Exclude<keyof typeof VARIANTS, 'disabled'>;

type Props = {
  label: string;
  /** For a `label` that is too short to stand alone. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconSource;
  disabled?: boolean;
  isBusy?: boolean;
  className?: string;
  onPress(): void;
};

export const Button = ({
  label,
  accessibilityLabel = label,
  variant = 'secondary',
  icon,
  disabled,
  isBusy,
  className = '',
  onPress,
}: Props) => {
  const { colors } = useTheme();
  const { className: variantClassName, tone } = VARIANTS[disabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 border-2 px-2 py-1 active:opacity-60 ${variantClassName} ${className}`}
      onPress={() => onPress()}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon source={icon} tone={tone} size={20} />
      )}
      <AppText variant="button" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
};
