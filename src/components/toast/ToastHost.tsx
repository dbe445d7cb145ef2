import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { isTextLarge } from '../../theme/textScale';
import { Notice } from '../notice/Notice';

const SLIDE_DURATION_MS = 200;

// The side margins leave the header's buttons free, unless large text needs the width.
const getToastClasses = () => (isTextLarge() ? 'w-[92%]' : 'w-[70%]');

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && text1 ? (
      <View className={getToastClasses()}>
        <Notice icon={Check} tone="foreground" message={text1} />
      </View>
    ) : null,
  error: ({ text1, isVisible }) =>
    isVisible && text1 ? (
      <View className={getToastClasses()}>
        <Notice tone="danger" message={text1} />
      </View>
    ) : null,
};

export const ToastHost = () => (
  <Toast
    config={TOAST_CONFIG}
    topOffset={useSafeAreaInsets().top + 2}
    animationConfig={{ type: 'timing', duration: useReducedMotion() ? 0 : SLIDE_DURATION_MS }}
  />
);
