import { screen } from '@testing-library/react-native';
import type { CreateFields, RecordChange } from '../src/features/records/types';
import { buildShootWithItems, type Line } from './buildShootWithItems';
import type { FakeApi } from './fakes/FakeApi';
import { advanceTime, openShoot, renderApp, waitForSync } from './renderApp';

const POLL_INTERVAL_MS = 60_000;

const STAGE_BUTTONS = {
  planned: 'Start packing',
  packing: 'Continue packing',
  on_site: 'Open on-site view',
  wrapping: 'Continue wrap',
};

/** Starts the app with one shoot, on the screen of that shoot's state: Pack, On-site or Wrap. */
export async function renderShoot(shootFields: Partial<CreateFields<'shoot'>>, ...lines: Line[]) {
  const { shoot, gear, items, changes } = buildShootWithItems(shootFields, ...lines);
  const services = await renderApp(changes);
  await openShoot(shoot.fields.title, STAGE_BUTTONS[shoot.fields.state]);

  async function getSyncedRecord(entity, id: string) {
    await waitForSync();
    return services.api.records.get(entity, id);
  }

  return {
    ...services,
    services,
    shoot,
    gear,
    items,
    getSyncedShoot: () => getSyncedRecord('shoot', shoot.id),
    getSyncedItem: () => getSyncedRecord('shootItem', items[0].id),
  };
}

/** Applies `changes` on the server, and waits until the app has pulled them. */
export async function applyOnOtherDevice(api: FakeApi, changes: RecordChange[]) {
  api.applyChanges(changes);
  await advanceTime(POLL_INTERVAL_MS);
  await waitForSync();
}

export const getCheckbox = (name: string | RegExp) => screen.getByRole('checkbox', { name });
