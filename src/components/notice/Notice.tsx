import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { isTextLarge } from '../../theme/textScale';
import { BORDER_CLASSES, type Tone } from '../../theme/theme';
import { AppText } from '../app-text/AppText';
import { Icon, type IconSource } from '../icon/Icon';

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconSource;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
  trailing?: ReactNode;
};

export const Notice = ({
  message,
  title,
  tone = 'warning',
  icon = TriangleAlert,
  action,
  trailing,
}: Props) => (
  <View
    className={`min-h-[52px] flex-row flex-wrap content-center items-center border-2 bg-surface pl-4 ${BORDER_CLASSES[tone]}`}
  >
    <Icon source={icon} tone={tone} size={title ? 28 : 22} />
    <View className="flex-1 px-3 py-2.5">
      {title ? (
        <AppText variant="heading" tone={tone} className="uppercase">
          {title}
        </AppText>
      ) : null}
      <AppText variant="caption" tone={tone}>
        {message}
      </AppText>
    </View>
    {action && (
      <Pressable
        role="button"
        aria-label={action.accessibilityLabel ?? action.label}
        className={`min-h-12 justify-center self-stretch pl-1 pr-4 active:opacity-50 ${isTextLarge() ? 'w-full items-end' : ''}`}
        onPress={() => action.onPress()}
      >
        <AppText variant="button" tone={tone}>
          {action.label}
        </AppText>
      </Pressable>
    )}
    {trailing}
  </View>
);
