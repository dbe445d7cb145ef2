import { screen } from '@testing-library/react-native';
import { buildFlag, buildGear, buildKit, buildKitItem } from '../../../test/builders';
import { press, renderApp, typeInto } from '../../../test/renderApp';

const gear = buildGear();
const kit = buildKit();

it('marks a kit that holds flagged gear', async () => {
  await renderApp([gear, kit, buildKitItem(kit, gear), buildFlag(gear)]);

  await press('Kits', 'tab');

  expect(screen.getByText('1 flagged')).toBeOnTheScreen();
});

it('leads from the first kit to a shoot with that kit', async () => {
  await renderApp([gear, kit, buildKitItem(kit, gear)]);
  await press('Kits', 'tab');

  await press('Plan your first shoot');

  expect(screen.getByRole('checkbox', { name: /Real estate/ })).toBeChecked();
});

it('goes back from the first shoot to the Shoots list', async () => {
  await renderApp([gear, kit, buildKitItem(kit, gear)]);
  await press('Kits', 'tab');
  await press('Plan your first shoot');
  typeInto('Title', 'Roof survey');
  await press('Save shoot');

  await press('Back');

  expect(screen.getByRole('button', { name: /^Next shoot: Roof survey/ })).toBeOnTheScreen();
});
