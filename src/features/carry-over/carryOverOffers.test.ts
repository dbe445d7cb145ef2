import { buildShoot } from '../../../test/builders';
import { buildShootRecords, RETURNED } from '../../../test/buildShootWithItems';
import { LIMITS } from '../../services/api/generated/constants';
import { canCarryOver, createContinuationDraft, findCarryOverSource, findNextShoot } from './carryOverOffers';

/** A local time on one day. An `hour` above 23 falls on the next day. */
const getLocalTime = (hour: number) => new Date(2027, 5, 12, hour);
const getTimes = (startHour: number, endHour: number) => ({
  start: getLocalTime(startHour).toISOString(),
  end: getLocalTime(endHour).toISOString(),
});

const MORNING_SHOOT = { state: 'done', ...getTimes(9, 11) } as const;

describe('canCarryOver', () => {
  it.each([
    [11, true],
    [22, true],
    [23, false],
  ])('at hour %i, after a shoot that ends at 11, is %p', (hour, expected) => {
    const { records, getShoot } = buildShootRecords(MORNING_SHOOT, { name: 'Tripod', ...RETURNED });
    expect(canCarryOver(records, getShoot(), getLocalTime(hour))).toBe(expected);
  });

  it('is false if nothing was returned', () => {
    const { records, getShoot } = buildShootRecords(MORNING_SHOOT, {
      name: 'Lens',
      packed: true,
      wrapResult: 'missing',
    });
    expect(canCarryOver(records, getShoot(), getLocalTime(11))).toBe(false);
  });
});

describe('findNextShoot', () => {
  it('returns the earliest shoot that follows on the same day', () => {
    const { records, apply, getShoot } = buildShootRecords(MORNING_SHOOT);
    const noonShoot = buildShoot(getTimes(12, 13));
    apply([buildShoot(getTimes(15, 16)), noonShoot]);
    expect(findNextShoot(records, getShoot()).id).toBe(noonShoot.id);
  });

  it.each([
    ['started earlier', getTimes(7, 8)],
    ['starts the next day', getTimes(24, 26)],
    ['has passed its gate', { ...getTimes(12, 13), state: 'on_site' as const }],
  ])('skips a shoot that %s', (_description, fields) => {
    const { records, apply, getShoot } = buildShootRecords(MORNING_SHOOT);
    apply([buildShoot(fields)]);
    expect(findNextShoot(records, getShoot())).toBeUndefined();
  });
});

describe('createContinuationDraft', () => {
  const createDraft = (shootFields) =>
    createContinuationDraft(buildShootRecords(shootFields).getShoot(), getLocalTime(11));

  it('starts now and lasts two hours', () => {
    expect(createDraft(MORNING_SHOOT)).toEqual({
      title: 'Alder St listing (continued)',
      address: null,
      ...getTimes(11, 13),
    });
  });

  it('keeps a later planned end', () => {
    expect(createDraft(getTimes(9, 22))).toMatchObject(getTimes(11, 22));
  });

  it('does not repeat the suffix of the title', () => {
    expect(createDraft({ title: 'Wedding (continued)' }).title).toBe('Wedding (continued)');
  });

  it('keeps the title within its limit', () => {
    expect(createDraft({ title: 'x'.repeat(LIMITS.shootTitleLength) }).title).toHaveLength(
      LIMITS.shootTitleLength,
    );
  });
});

describe('findCarryOverSource', () => {
  function findSourceTitle(hour: number, ...otherShoots) {
    const { records, apply } = buildShootRecords(
      { ...MORNING_SHOOT, title: 'Morning' },
      { name: 'Tripod', ...RETURNED },
    );
    const afternoonShoot = buildShoot(getTimes(15, 17));
    apply([afternoonShoot, ...otherShoots]);
    return findCarryOverSource(records, records.get('shoot', afternoonShoot.id), getLocalTime(hour))?.title;
  }

  it('finds the done shoot before it', () => {
    expect(findSourceTitle(12)).toBe('Morning');
  });

  it('finds nothing once the offer has expired', () => {
    expect(findSourceTitle(23)).toBeUndefined();
  });

  it.each(['planned', 'on_site'] as const)('finds nothing if a shoot in state %s lies between', (state) => {
    expect(findSourceTitle(12, buildShoot({ state, ...getTimes(12, 14) }))).toBeUndefined();
  });
});
