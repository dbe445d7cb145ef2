import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import { createFakeAppleServices } from './fakes/appleServices';
import { createFakeCalendarServices } from './fakes/calendarServices';
import { FakeApi } from './fakes/FakeApi';
import { FakeEventSource } from './fakes/FakeEventSource';
import { createFakeFileServices } from './fakes/fileServices';
import { createMemorySecureStorage, MemoryStorageProvider } from './fakes/memoryStorage';
import { createFakePhotoServices } from './fakes/photoServices';
import { createFakeReminderServices } from './fakes/reminderServices';

/** Type an ISO time into the field labelled "Picked time". */
const FakeDateTimePicker = ({ onChange }) => (
  <TextInput aria-label="Picked time" onChangeText={(text) => onChange(new Date(text))} />
);

export const createTestServices = () => ({
  api: new FakeApi(),
  storage: new MemoryStorageProvider(),
  secureStorage: createMemorySecureStorage(),
  network: new FakeEventSource(),
  lifecycle: new FakeEventSource(),
  deviceLock: { requestUnlock: jest.fn(async () => true) },
  externalApps: {
    copyText: jest.fn(async () => {}),
    openMaps: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
  },
  haptics: { play: jest.fn() },
  screenWake: { keepAwake: jest.fn(() => jest.fn()) },
  locale: { languageTag: 'en-US', uses24HourClock: false, currencyCode: 'USD' },
  DateTimePicker: FakeDateTimePicker,
  createId: () => randomUUID(),
  getTime: () => Date.now(),
  ...createFakeAppleServices(),
  ...createFakeCalendarServices(),
  ...createFakeFileServices(),
  ...createFakePhotoServices(),
  ...createFakeReminderServices(),
});
