import { fireEvent, screen } from '@testing-library/react-native';
import { buildShoot, getTimeFromNow } from '../../../test/builders';
import { type Line, RETURNED } from '../../../test/buildShootWithItems';
import { press, typeInto, waitForSync } from '../../../test/renderApp';
import { applyOnOtherDevice, renderShoot } from '../../../test/renderShoot';
import { updateRecord } from '../../features/records/changes';

const TRIPOD: Line = { name: 'Tripod', ...RETURNED };
const MISSING_BATTERY: Line = {
  name: 'Battery',
  quantity: 4,
  packed: true,
  wrapResult: 'missing',
  wrapNote: 'Kitchen',
  flaggedCount: 1,
};

const renderWrap = (...lines: Line[]) => renderShoot({ state: 'wrapping' }, ...lines);

describe('the celebration', () => {
  it('counts the clean run while offline', async () => {
    const { api, haptics } = await renderWrap(TRIPOD);
    api.isOffline = true;

    await press('Finish');

    expect(screen.getByRole('heading', { name: 'Clean run' })).toBeOnTheScreen();
    expect(screen.getByTestId('clean-run-count')).toHaveTextContent('1');
    expect(haptics.play).toHaveBeenLastCalledWith('success');
  });

  it('counts the clean run once after it syncs', async () => {
    await renderWrap(TRIPOD);
    await press('Finish');
    await waitForSync();
    expect(screen.getByTestId('clean-run-count')).toHaveTextContent('1');
  });

  it('leads to the Shoots list', async () => {
    await renderWrap(TRIPOD);
    await press('Finish');
    await press('Done');
    expect(screen.getByRole('heading', { name: 'Shoots' })).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  it('lists each flag with its count and note', async () => {
    await renderWrap(TRIPOD, MISSING_BATTERY);

    await press('Finish');

    expect(screen.getByText('1 of 4 missing')).toBeOnTheScreen();
    expect(screen.getByText('Kitchen')).toBeOnTheScreen();
    expect(screen.queryByTestId('clean-run-count')).toBeNull();
  });

  it('says that an item skipped at the gate prevented a clean run', async () => {
    const { api, shoot, items } = await renderWrap({ name: 'Flash' }, TRIPOD);
    await applyOnOtherDevice(api, [updateRecord('shoot', shoot.id, { leftWithMissing: [items[0].id] })]);

    await press('Finish');

    expect(screen.getByText('Not a clean run: you left without 1 required item.')).toBeOnTheScreen();
    expect(screen.getByText('Flash')).toBeOnTheScreen();
  });
});

describe('Next shoot, same bag', () => {
  it('packs the next shoot and opens its gate', async () => {
    const { api, shoot } = await renderWrap(TRIPOD);
    const nextShoot = buildShoot({ title: 'Birch Ave', start: shoot.fields.end, end: getTimeFromNow(4) });
    await applyOnOtherDevice(api, [nextShoot]);
    await press('Finish');

    await press(/^Next shoot, same bag.*Birch Ave/);
    await waitForSync();

    expect(screen.getByText('All set')).toBeOnTheScreen();
    expect(api.records.listBy('shootItem', 'shootId', nextShoot.id)).toMatchObject([{ packed: true }]);
  });

  it('is not offered when no shoot follows', async () => {
    await renderWrap(TRIPOD);
    await press('Finish');
    expect(screen.queryByRole('button', { name: /^Next shoot, same bag/ })).toBeNull();
  });
});

describe('Continue at another location', () => {
  async function openSheet(...lines: Line[]) {
    const app = await renderWrap(...lines);
    await press('Finish');
    await press('Continue at another location');
    return app;
  }

  it('opens the gate of the new shoot, which lists the short line', async () => {
    await openSheet(TRIPOD, MISSING_BATTERY);
    await press('Continue there');
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Battery x4, 3 of 4 packed');
  });

  it('creates one shoot on a double tap', async () => {
    const { api } = await openSheet(TRIPOD);
    typeInto('Address (optional)', '9 Harbor Road');

    fireEvent.press(screen.getByRole('button', { name: 'Continue there' }));
    fireEvent.press(screen.getByRole('button', { name: 'Continue there' }));
    await waitForSync();
    await waitForSync();

    expect(api.records.list('shoot').map((shoot) => shoot.address)).toEqual([null, '9 Harbor Road']);
  });

  it('needs a title', async () => {
    await openSheet(TRIPOD);
    typeInto('Title', ' ');
    await press('Continue there');
    expect(screen.getByText('Give this shoot a title')).toBeOnTheScreen();
  });

  it('keeps the text when the disk is full', async () => {
    const { storage } = await openSheet(TRIPOD);
    storage.fillDisk();
    await press('Continue there');
    expect(screen.getByText("Couldn't save. Your text is still here.")).toBeOnTheScreen();
  });

  it('is not offered when nothing was returned', async () => {
    await renderWrap();
    await press('Finish');
    expect(screen.queryByRole('button', { name: 'Continue at another location' })).toBeNull();
  });
});
