import { deviceLock } from './deviceLock';

// Only the native module is replaced, so the library's own JavaScript runs. The levels and results are
// those of its LocalAuthenticationModule.swift and LocalAuthenticationModule.kt.
jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({}));

const nativeModule = jest.requireMock('expo-local-authentication/build/ExpoLocalAuthentication');
const LEVELS = { none: 0, passcode: 1, weakBiometrics: 2, strongBiometrics: 3 };

function setUpDevice(level: number, result: object = { success: true }) {
  nativeModule.getEnrolledLevelAsync = jest.fn(async () => level);
  nativeModule.authenticateAsync = jest.fn(async () => result);
}

it('passes without a prompt on a phone that has no lock', async () => {
  setUpDevice(LEVELS.none);
  expect(await deviceLock.requestUnlock('Unlock')).toBe(true);
  expect(nativeModule.authenticateAsync).not.toHaveBeenCalled();
});

it.each(['passcode', 'weakBiometrics', 'strongBiometrics'])(
  'prompts, with the passcode as a fallback, at the level %s',
  async (levelName) => {
    setUpDevice(LEVELS[levelName]);
    expect(await deviceLock.requestUnlock('Unlock')).toBe(true);
    expect(nativeModule.authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ promptMessage: 'Unlock', disableDeviceFallback: false }),
    );
  },
);

it.each([
  'user_cancel',
  'system_cancel',
  'app_cancel',
  'authentication_failed',
  'lockout',
  'not_enrolled',
  'not_available',
])('fails on the error %s', async (error) => {
  setUpDevice(LEVELS.passcode, { success: false, error });
  expect(await deviceLock.requestUnlock('Unlock')).toBe(false);
});

it('rejects if the level cannot be read', async () => {
  setUpDevice(LEVELS.none);
  nativeModule.getEnrolledLevelAsync.mockRejectedValue(new Error('The React context was lost'));
  await expect(deviceLock.requestUnlock('Unlock')).rejects.toThrow('context was lost');
});
