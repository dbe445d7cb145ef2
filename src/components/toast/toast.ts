import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function showMessage(type: 'success' | 'error', message: string, visibilityTime: number): void {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showToast = (message: string): void => showMessage('success', message, 2_500);

export const showErrorToast = (message: string): void => showMessage('error', message, 5_000);
