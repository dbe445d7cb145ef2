import { createHttpApi } from '../../src/services/api/createHttpApi';
import type { AppServices } from '../../src/services/AppServices';
import { deviceLifecycle } from '../../src/services/device/appLifecycle';
import { getDeviceLocale } from '../../src/services/device/deviceLocale';
import type { NetworkStatus } from '../../src/services/device/networkStatus';
import { createBrowserAppleServices } from './appleServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserSecureStorage, browserStorage } from './browserStorage';
import { createBrowserCalendarServices } from './calendarServices';
import { createBrowserFileServices } from './fileServices';
import { createBrowserPhotoServices } from './photoServices';
import { createBrowserReminderServices } from './reminderServices';
import { getStandInSetting } from './standInSettings';

const browserNetwork: NetworkStatus = {
  subscribe(listener) {
    const subscription = new AbortController();
    addEventListener('online', () => listener(true), subscription);
    addEventListener('offline', () => listener(false), subscription);
    return () => subscription.abort();
  },
};

export const createBrowserServices = (apiUrl: string): AppServices => ({
  api: createHttpApi(apiUrl),
  storage: browserStorage,
  secureStorage: browserSecureStorage,
  network: browserNetwork,
  lifecycle: deviceLifecycle,
  deviceLock: { requestUnlock: async () => getStandInSetting('deviceLock') !== 'fail' },
  externalApps: {
    copyText: (text) => navigator.clipboard.writeText(text),
    openMaps: async (address) => console.info(`A phone opens its maps app at: ${address}`),
    openSettings: async () => console.info("A phone opens Kitcall's system settings"),
  },
  haptics: { play: () => undefined },
  screenWake: { keepAwake: () => () => undefined },
  locale: getDeviceLocale(),
  DateTimePicker: BrowserDateTimePicker,
  createId: () => crypto.randomUUID(),
  getTime: () => Date.now(),
  ...createBrowserAppleServices(apiUrl),
  ...createBrowserCalendarServices(),
  ...createBrowserFileServices(),
  ...createBrowserPhotoServices(),
  ...createBrowserReminderServices(),
});
