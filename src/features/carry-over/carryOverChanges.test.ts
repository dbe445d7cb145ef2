import { randomUUID } from 'node:crypto';
import { buildShoot, buildShootItem, getTimeFromNow } from '../../../test/builders';
import { buildShootRecords, type Line, RETURNED, VERIFIED } from '../../../test/buildShootWithItems';
import { deleteGear } from '../gear/gearChanges';
import { updateRecord } from '../records/changes';
import { listShootItems } from '../shoots/shootState';
import { carryOverToShoot, continueAtLocation } from './carryOverChanges';

const DONE = { state: 'done' } as const;
const BATTERIES: Line = { name: 'Battery', quantity: 4, ...RETURNED };
const MISSING_LENS: Line = {
  name: 'Lens',
  packed: true,
  wrapResult: 'missing',
  wrapNote: 'Porch',
  flaggedCount: 1,
};

describe('carryOverToShoot', () => {
  /** Without `nextItemFields`, the next shoot does not list the gear. */
  function buildTwoShoots(line: Line, nextItemFields?) {
    const { records, apply, gear, shootId } = buildShootRecords(DONE, line);
    const nextShoot = buildShoot();
    apply([nextShoot, ...(nextItemFields ? [buildShootItem(nextShoot, gear[0], nextItemFields)] : [])]);
    const carryOver = () => {
      apply(carryOverToShoot(records, shootId, nextShoot.id));
      return listShootItems(records, nextShoot.id);
    };
    return { records, apply, gear, shootId, nextShootId: nextShoot.id, carryOver };
  }

  it('packs a returned item with its verification, ready for a new wrap', () => {
    const { carryOver } = buildTwoShoots({ name: 'Camera', ...RETURNED, ...VERIFIED }, {});
    expect(carryOver()).toMatchObject([{ packed: true, required: true, wrapResult: 'pending', ...VERIFIED }]);
  });

  it('moves the next shoot to packing', () => {
    const { records, nextShootId, carryOver } = buildTwoShoots(BATTERIES, {});
    carryOver();
    expect(records.get('shoot', nextShootId).state).toBe('packing');
  });

  it('leaves a flagged item unpacked', () => {
    expect(buildTwoShoots(MISSING_LENS, {}).carryOver()).toMatchObject([{ packedCount: 0 }]);
  });

  it('packs only the returned units of a partly flagged line', () => {
    const { carryOver } = buildTwoShoots(
      { ...BATTERIES, wrapResult: 'missing', flaggedCount: 1 },
      { quantity: 4 },
    );
    expect(carryOver()).toMatchObject([{ packed: false, packedCount: 3 }]);
  });

  it('raises a quantity that is lower than what is in the bag', () => {
    const { carryOver } = buildTwoShoots(BATTERIES, { quantity: 2 });
    expect(carryOver()).toMatchObject([{ packed: true, packedCount: 4, quantity: 4 }]);
  });

  it('keeps a higher count that is packed already', () => {
    const { carryOver } = buildTwoShoots(BATTERIES, { quantity: 6, packed: true });
    expect(carryOver()).toMatchObject([{ packedCount: 6 }]);
  });

  it('does not pack an unverified item that has become high-value', () => {
    expect(buildTwoShoots(BATTERIES, { highValue: true }).carryOver()).toMatchObject([{ packedCount: 0 }]);
  });

  it('adds unlisted returned gear as packed and optional', () => {
    expect(buildTwoShoots(BATTERIES).carryOver()).toMatchObject([
      { nameSnapshot: 'Battery', packed: true, packedCount: 4, required: false },
    ]);
  });

  it('does not add unlisted gear that is missing', () => {
    expect(buildTwoShoots(MISSING_LENS).carryOver()).toEqual([]);
  });

  it('carries gear that was deleted during the shoot', () => {
    const { apply, gear, carryOver } = buildTwoShoots(BATTERIES);
    apply(deleteGear(gear[0].id));
    expect(carryOver()).toMatchObject([{ nameSnapshot: 'Battery', packed: true }]);
  });

  it('changes nothing the second time', () => {
    const { records, shootId, nextShootId, carryOver } = buildTwoShoots(BATTERIES);
    carryOver();
    expect(carryOverToShoot(records, shootId, nextShootId)).toEqual([]);
  });

  it('refuses a next shoot that has passed its gate', () => {
    const { apply, nextShootId, carryOver } = buildTwoShoots(BATTERIES);
    apply([updateRecord('shoot', nextShootId, { state: 'on_site' })]);
    expect(carryOver).toThrow('already started');
  });
});

describe('continueAtLocation', () => {
  const DETAILS = {
    title: 'Reception',
    address: '9 Harbor Road',
    start: getTimeFromNow(0),
    end: getTimeFromNow(2),
  };
  const NEW_SHOOT_ID = randomUUID();

  it('copies the client and notes, but nothing that belongs to the first location', () => {
    const { records, apply, shootId } = buildShootRecords(
      {
        ...DONE,
        clientName: 'Okafor',
        notes: 'Toasts at 8',
        lockboxCode: '4071',
        calendarEventId: 'abc',
        leftWithMissing: ['skipped'],
      },
      BATTERIES,
    );

    apply(continueAtLocation(records, shootId, NEW_SHOOT_ID, DETAILS));

    expect(records.get('shoot', NEW_SHOOT_ID)).toMatchObject({
      ...DETAILS,
      state: 'packing',
      clientName: 'Okafor',
      notes: 'Toasts at 8',
      lockboxCode: null,
      calendarEventId: null,
      leftWithMissing: [],
    });
  });

  it('copies the whole list, and packs only what was returned', () => {
    const { records, apply, shootId } = buildShootRecords(DONE, BATTERIES, MISSING_LENS, {
      name: 'Tape',
      required: false,
    });

    apply(continueAtLocation(records, shootId, NEW_SHOOT_ID, DETAILS));

    expect(listShootItems(records, NEW_SHOOT_ID)).toMatchObject([
      { nameSnapshot: 'Battery', required: true, packedCount: 4, wrapResult: 'pending' },
      { nameSnapshot: 'Lens', required: true, packedCount: 0, wrapResult: 'pending', wrapNote: null },
      { nameSnapshot: 'Tape', required: false, packedCount: 0 },
    ]);
  });

  it('changes nothing the second time', () => {
    const { records, apply, shootId } = buildShootRecords(DONE, BATTERIES);
    apply(continueAtLocation(records, shootId, NEW_SHOOT_ID, DETAILS));
    expect(continueAtLocation(records, shootId, NEW_SHOOT_ID, DETAILS)).toEqual([]);
  });

  it('refuses a shoot that is not finished', () => {
    const { records, shootId } = buildShootRecords({ state: 'wrapping' }, BATTERIES);
    expect(() => continueAtLocation(records, shootId, NEW_SHOOT_ID, DETAILS)).toThrow(
      'Finish the wrap first',
    );
  });
});
