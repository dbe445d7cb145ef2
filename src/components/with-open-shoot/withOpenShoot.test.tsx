import { screen } from '@testing-library/react-native';
import { RETURNED } from '../../../test/buildShootWithItems';
import { press } from '../../../test/renderApp';
import { applyOnOtherDevice, renderShoot } from '../../../test/renderShoot';
import { deleteRecord, updateRecord } from '../../features/records/changes';

describe.each([
  ['Pack', 'packing', []],
  ['Departure', 'packing', ['Ready to leave?']],
  ['Wrap', 'wrapping', []],
] as const)('%s', (_title, state, buttonNames) => {
  async function renderScreen() {
    const app = await renderShoot({ state }, { name: 'Tripod', ...RETURNED });
    for (const name of buttonNames) await press(name);
    return app;
  }

  it('leads to the result when another device finishes the shoot', async () => {
    const { api, shoot } = await renderScreen();

    await applyOnOtherDevice(api, [updateRecord('shoot', shoot.id, { state: 'done' })]);

    expect(screen.queryByRole('checkbox')).toBeNull();
    await press('See the result');
    expect(screen.getByRole('heading', { name: 'Clean run' })).toBeOnTheScreen();
  });

  it('says so when another device deletes the shoot', async () => {
    const { api, shoot } = await renderScreen();
    await applyOnOtherDevice(api, [deleteRecord('shoot', shoot.id)]);
    expect(screen.getByText('This shoot is gone')).toBeOnTheScreen();
  });
});
