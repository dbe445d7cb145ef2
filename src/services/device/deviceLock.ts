import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export type DeviceLock = {
  /** Resolves to true if the user passed the unlock check, or if the device has no lock. */
  requestUnlock(promptMessage: string): Promise<boolean>;
};

export const deviceLock: DeviceLock = {
  async requestUnlock(promptMessage) {
    // isEnrolledAsync() covers biometrics only, and would skip the check on a phone with just a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return success;
  },
};
