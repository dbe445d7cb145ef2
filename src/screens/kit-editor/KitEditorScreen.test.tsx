import { screen } from '@testing-library/react-native';
import { buildGear, buildKit, buildKitItem } from '../../../test/builders';
import { press, renderApp, typeInto, waitForSync } from '../../../test/renderApp';

const camera = buildGear({ name: 'Canon R6', category: 'camera' });
const kit = buildKit();

async function renderEditor(buttonName: string | RegExp) {
  const services = await renderApp([camera, kit, buildKitItem(kit, camera)]);
  await press('Kits', 'tab');
  await press(buttonName);
  return services;
}

it('saves a kit with gear that was created inside the editor', async () => {
  await renderEditor('New kit');
  typeInto('Kit name', 'Podcast');
  await press('Add gear');
  await press('New gear');
  typeInto('Name', 'Boom pole');
  await press('Save gear');
  await press('Add 1 item');

  await press('Save kit');

  expect(screen.getByRole('button', { name: 'Podcast, 1 item' })).toBeOnTheScreen();
});

it("saves a line's quantity and required setting", async () => {
  const { api } = await renderEditor(/Real estate/);
  await press(/^Canon R6/);
  await press('Quantity: more');
  await press(/^Required/, 'switch');
  await press('Done');

  await press('Save kit');
  await waitForSync();

  expect(api.records.list('kitItem')).toMatchObject([{ quantity: 2, required: false }]);
});

it('names the limit when the name is too long', async () => {
  await renderEditor('New kit');
  typeInto('Kit name', 'x'.repeat(61));

  await press('Save kit');

  expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();
});

it('hints that a camera kit has no cards or batteries', async () => {
  await renderEditor(/Real estate/);

  expect(screen.getByText(/^No cards or batteries/)).toBeOnTheScreen();
});

it('does not show a dismissed hint again', async () => {
  await renderEditor(/Real estate/);
  await press('Dismiss hint');
  await press('Back');

  await press(/Real estate/);

  expect(screen.queryByText(/^No cards or batteries/)).toBeNull();
});

it('duplicates a kit with its lines', async () => {
  await renderEditor(/Real estate/);

  await press('Duplicate kit');
  await press('Save kit');

  expect(screen.getByRole('button', { name: 'Real estate copy, 1 item' })).toBeOnTheScreen();
});

it('deletes a kit after a confirmation', async () => {
  await renderEditor(/Real estate/);

  await press('Delete kit');
  await press('Delete');

  expect(screen.getByText('No kits yet')).toBeOnTheScreen();
});

it('puts the buttons that add gear above the items', async () => {
  await renderEditor(/Real estate/);

  const [firstButton] = screen.getAllByRole('button', { name: /^(Add gear|Canon R6)/ });

  expect(firstButton).toHaveAccessibleName('Add gear');
});
