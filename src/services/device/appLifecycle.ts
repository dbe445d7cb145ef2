import { AppState } from 'react-native';

export type AppLifecycle = {
  /** The app switcher and system prompts count as not being in the foreground. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
};

export const deviceLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
