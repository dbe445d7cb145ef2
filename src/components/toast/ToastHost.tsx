import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Notice } from '../notice/Notice';

// The side margins leave the header's buttons free.
const TOAST_CLASSES = 'max-w-[70%] min-w-[60%]';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && text1 ? (
      <View className={TOAST_CLASSES}>
        <Notice icon={Check} tone="foreground" message={text1} />
      </View>
    ) : null,
  error: ({ text1, isVisible }) =>
    isVisible && text1 ? (
      <View className={TOAST_CLASSES}>
        <Notice tone="danger" message={text1} />
      </View>
    ) : null,
};

export const ToastHost = () => <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 2} />;
