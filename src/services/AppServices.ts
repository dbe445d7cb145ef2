import type { ComponentType } from 'react';
import type { Api } from './api/Api';
import type { AppleServices } from './apple/appleServices';
import type { CalendarServices } from './calendar/calendarServices';
import type { AppLifecycle } from './device/appLifecycle';
import type { DateTimePickerProps } from './device/DeviceDateTimePicker';
import type { DeviceLocale } from './device/deviceLocale';
import type { DeviceLock } from './device/deviceLock';
import type { ExternalApps } from './device/externalApps';
import type { Haptics } from './device/haptics';
import type { NetworkStatus } from './device/networkStatus';
import type { ScreenWake } from './device/screenWake';
import type { FileServices } from './files/fileServices';
import type { PhotoServices } from './photos/photoServices';
import type { ReminderServices } from './reminders/reminderServices';
import type { SecureStorage, StorageProvider } from './storage/KeyValueStorage';

export type CoreServices = {
  api: Api;
  storage: StorageProvider;
  secureStorage: SecureStorage;
  network: NetworkStatus;
  lifecycle: AppLifecycle;
  deviceLock: DeviceLock;
  externalApps: ExternalApps;
  haptics: Haptics;
  screenWake: ScreenWake;
  locale: DeviceLocale;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  createId(): string;
  /** The device's clock, in epoch milliseconds. */
  getTime(): number;
};

/** Everything that the app needs from outside itself. An entry point builds it and hands it to `App`. */
export type AppServices = CoreServices &
  AppleServices &
  CalendarServices &
  FileServices &
  PhotoServices &
  ReminderServices;
