import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export type ScreenWake = {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
};

export const deviceScreenWake: ScreenWake = {
  keepAwake() {
    const activation = activateKeepAwakeAsync();
    // Android rejects when the activity is gone, and then the screen needs no release.
    return () => void activation.then(() => deactivateKeepAwake()).catch(() => undefined);
  },
};
