import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/app/App';
import type { RecordChange } from '../src/features/records/types';
import { SessionManager } from '../src/services/session/SessionManager';
import { createTestServices } from './createTestServices';

type Role = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

/** Lets `milliseconds` of fake time pass, with the timers and promises that fall in it. */
export const advanceTime = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Starts the whole app on whatever `services.storage` holds, as opening it on a phone does. */
export async function launchApp(services = createTestServices()) {
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(50);
  return services;
}

/** Starts the app signed in to an account that holds `changes`, on the Shoots tab. */
export function renderApp(changes: RecordChange[] = [], services = createTestServices()) {
  services.api.applyChanges(changes);
  new SessionManager(services).signIn(services.api.createSession());
  return launchApp(services);
}

export async function press(name: string | RegExp, role: Role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(50);
}

export const typeInto = (label: string | RegExp, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

/** Opens a shoot from the Shoots tab, then presses each of `buttonNames`. */
export async function openShoot(title: string, ...buttonNames: (string | RegExp)[]) {
  for (const name of [new RegExp(title), ...buttonNames]) await press(name);
}

/** Waits for the queued writes to reach `services.api.records`, and for the pull after them. */
export const waitForSync = () => advanceTime(1_000);
