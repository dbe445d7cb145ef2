import type { InitialState, NavigationState } from '@react-navigation/native';
import { endOfDay } from 'date-fns/endOfDay';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { startOfDay } from 'date-fns/startOfDay';
import type { Account } from '../services/session/Account';
import { readJson, writeJson } from '../services/storage/KeyValueStorage';

const RESUME_KEY = 'resumeScreen';

type ResumeRoute = { name: 'OnSite' | 'Wrap'; params: { shootId: string } };

export function saveResumeScreen({ storage }: Account, state: NavigationState | undefined): void {
  const route = state?.routes.at(-1);
  try {
    if (route?.name === 'OnSite' || route?.name === 'Wrap')
      writeJson(storage, RESUME_KEY, { name: route.name, params: route.params });
    else storage.remove(RESUME_KEY);
  } catch {
    // A full disk must not stop navigation. The app then reopens on the Shoots list.
  }
}

/** Returns to the On-site or Wrap screen that was open last, on that shoot's own days only. */
export function getResumeState({ storage, store }: Account, now: Date): InitialState | undefined {
  const route = readJson<ResumeRoute>(storage, RESUME_KEY);
  const shoot = route && store.records.get('shoot', route.params.shootId);
  if (!route || !shoot || shoot.state === 'done') return undefined;
  if (!isWithinInterval(now, { start: startOfDay(shoot.start), end: endOfDay(shoot.end) })) return undefined;
  return { routes: [{ name: 'Tabs' }, { name: 'ShootDetail', params: route.params }, route] };
}
