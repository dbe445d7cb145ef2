import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { DateFormatter } from '../features/dates/createDateFormatter';
import type { AppServices } from '../services/AppServices';
import type { createPreferences, Preferences } from '../services/preferences/createPreferences';
import type { ReminderScheduler } from '../services/reminders/ReminderScheduler';
import type { SessionManager } from '../services/session/SessionManager';

/** The services that the entry point handed in, and the objects that live as long as the app. */
export type AppRuntime = AppServices & {
  session: SessionManager;
  reminders: ReminderScheduler;
  dates: DateFormatter;
  preferences: ReturnType<typeof createPreferences>;
};

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useServices(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) throw new Error('useServices() needs an AppRuntimeContext provider');
  return runtime;
}

export const usePreference = <Value>(select: (preferences: Preferences) => Value): Value =>
  useStore(useServices().preferences, select);
