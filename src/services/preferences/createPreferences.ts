import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { readJson, type StorageProvider, writeJson } from '../storage/KeyValueStorage';

const PREFERENCES_KEY = 'preferences';

// Each field falls back alone, so that one invalid value does not reset the others.
const preferencesSchema = z.looseObject({
  appearance: z.enum(['dark', 'daylight', 'system']).catch('dark'),
  isScreenEffectOn: z.boolean().catch(true),
  areRemindersOn: z.boolean().catch(true),
  hasAskedForReminders: z.boolean().catch(false),
});

export type Preferences = z.output<typeof preferencesSchema>;

/** The settings of this device, which do not sync. `setState` persists them. */
export function createPreferences(storageProvider: StorageProvider) {
  const storage = storageProvider.open('device');
  const preferences = createStore<Preferences>(() =>
    preferencesSchema.parse({ ...readJson<object>(storage, PREFERENCES_KEY) }),
  );
  preferences.subscribe((state) => {
    try {
      writeJson(storage, PREFERENCES_KEY, state);
    } catch {
      // On a full disk the setting still applies until the app closes.
    }
  });
  return preferences;
}
