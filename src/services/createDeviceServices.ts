import { randomUUID } from 'expo-crypto';
import { createHttpApi } from './api/createHttpApi';
import { createDeviceAppleServices } from './apple/appleServices';
import type { AppServices } from './AppServices';
import { createDeviceCalendarServices } from './calendar/calendarServices';
import { deviceLifecycle } from './device/appLifecycle';
import { DeviceDateTimePicker } from './device/DeviceDateTimePicker';
import { getDeviceLocale } from './device/deviceLocale';
import { deviceLock } from './device/deviceLock';
import { deviceExternalApps } from './device/externalApps';
import { deviceHaptics } from './device/haptics';
import { createDeviceNetworkStatus } from './device/networkStatus';
import { deviceScreenWake } from './device/screenWake';
import { createDeviceFileServices } from './files/fileServices';
import { createDevicePhotoServices } from './photos/photoServices';
import { createDeviceReminderServices } from './reminders/reminderServices';
import { createEncryptedStorageProvider, deviceSecureStorage } from './storage/deviceStorage';

export const createDeviceServices = (apiUrl: string): AppServices => ({
  api: createHttpApi(apiUrl),
  storage: createEncryptedStorageProvider(deviceSecureStorage),
  secureStorage: deviceSecureStorage,
  network: createDeviceNetworkStatus(),
  lifecycle: deviceLifecycle,
  deviceLock,
  externalApps: deviceExternalApps,
  haptics: deviceHaptics,
  screenWake: deviceScreenWake,
  locale: getDeviceLocale(),
  DateTimePicker: DeviceDateTimePicker,
  createId: randomUUID,
  getTime: Date.now,
  ...createDeviceAppleServices(),
  ...createDeviceCalendarServices(),
  ...createDeviceFileServices(),
  ...createDevicePhotoServices(),
  ...createDeviceReminderServices(),
});
