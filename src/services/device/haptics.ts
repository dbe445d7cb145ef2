import { ImpactFeedbackStyle, impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export type HapticKind = 'tap' | 'success' | 'warning';

export type Haptics = { play(kind: HapticKind): void };

const PLAYERS: Record<HapticKind, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  // A phone without a vibration motor rejects, which is no error for the user.
  play: (kind) => void PLAYERS[kind]().catch(() => undefined),
};
