import { screen } from '@testing-library/react-native';
import { type Line, RETURNED, VERIFIED } from '../../../test/buildShootWithItems';
import { press, typeInto } from '../../../test/renderApp';
import { getCheckbox, renderShoot } from '../../../test/renderShoot';
import { LIMITS } from '../../services/api/generated/constants';

const TRIPOD = { name: 'Tripod', packed: true };
const LENS = { name: 'Lens', packed: true };
const NOTE_LABEL = 'Note (optional)';

const renderWrap = (...lines: Line[]) => renderShoot({ state: 'wrapping' }, ...lines);

async function flagLens(note: string) {
  await press('Flag Lens');
  await press('Damaged', 'radio');
  typeInto(NOTE_LABEL, note);
  await press('Flag as damaged');
}

it('lists only lines with a packed unit, with the packed count', async () => {
  await renderWrap({ name: 'Battery', quantity: 4, packedCount: 3 }, { name: 'Tape' });
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Battery x3');
});

it('enables Finish only when every item is resolved', async () => {
  await renderWrap(TRIPOD);
  expect(screen.getByRole('button', { name: 'Finish · 1 left' })).toBeDisabled();

  await press('Tripod', 'checkbox');

  expect(screen.getByRole('button', { name: 'Finish' })).toBeEnabled();
});

it('makes a returned item pending again on a second tap', async () => {
  await renderWrap({ ...TRIPOD, ...RETURNED });
  await press('Tripod, Returned', 'checkbox');
  expect(getCheckbox('Tripod')).not.toBeChecked();
});

describe('flags', () => {
  it('creates the flag before Finish', async () => {
    const { api, getSyncedItem } = await renderWrap(LENS, TRIPOD);

    await flagLens('Scratched');

    expect((await getSyncedItem()).wrapResult).toBe('damaged');
    expect(api.records.list('flagEvent')).toMatchObject([{ kind: 'damaged', note: 'Scratched' }]);
  });

  it('flags some units of a line', async () => {
    await renderWrap({ name: 'Battery', quantity: 4, packed: true });

    await press('Flag Battery');
    await press('How many of 4: more');
    await press('Flag as missing');

    expect(screen.getByText('2 of 4 missing')).toBeOnTheScreen();
  });

  it('opens the flag with its note on a tap, and changes nothing', async () => {
    const { getSyncedItem } = await renderWrap(LENS);
    await flagLens('Scratched');

    await press(/^Lens, Scratched/);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Scratched');
    expect((await getSyncedItem()).wrapResult).toBe('damaged');
  });

  it('removes the flag when the item is marked returned instead', async () => {
    const { api, getSyncedItem } = await renderWrap(LENS);
    await flagLens('Scratched');

    await press(/^Lens, Scratched/);
    await press('Mark returned instead');

    expect((await getSyncedItem()).wrapResult).toBe('returned');
    expect(api.records.list('flagEvent')).toEqual([]);
  });

  it('refuses a note over the limit', async () => {
    await renderWrap(LENS);
    await flagLens('x'.repeat(LIMITS.flagNoteLength + 1));
    expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
  });

  it('keeps the note when the disk is full', async () => {
    const { storage } = await renderWrap(LENS);
    storage.fillDisk();
    await flagLens('Scratched');
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Scratched');
  });
});

describe('Mark the rest returned', () => {
  const CAMERA = { name: 'Camera', packed: true, ...VERIFIED };

  it('leaves out high-value items, and says so first', async () => {
    await renderWrap(TRIPOD, LENS, CAMERA);

    await press('Mark the rest returned');
    expect(screen.getByText(/1 high-value item stays/)).toBeOnTheScreen();
    await press('Mark returned');

    expect(screen.getByRole('checkbox', { checked: false })).toHaveAccessibleName('Camera');
  });

  it('changes nothing if it is cancelled', async () => {
    await renderWrap(TRIPOD, LENS);

    await press('Mark the rest returned');
    await press('Cancel');

    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  it('is not offered for a single ordinary item', async () => {
    await renderWrap(TRIPOD, CAMERA);
    expect(screen.queryByRole('button', { name: 'Mark the rest returned' })).toBeNull();
  });
});

it('links to the on-site view, which leads back', async () => {
  await renderWrap(TRIPOD);

  await press('Address and lockbox code');
  expect(screen.getByRole('heading', { name: 'On site' })).toBeOnTheScreen();
  await press('Continue wrap');

  expect(getCheckbox('Tripod')).toBeOnTheScreen();
});

it('lists gear that is packed from its empty state', async () => {
  await renderWrap({ name: 'Tripod' });

  await press('Open pack list');
  await press('Tripod', 'checkbox');
  await press('Done');

  expect(screen.getByRole('button', { name: 'Finish · 1 left' })).toBeOnTheScreen();
});
