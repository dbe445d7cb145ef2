import fc from 'fast-check';
import { NETWORK_FAULTS } from './FaultyNetwork';
import { INVENTORY_ACTIONS } from './inventoryActions';
import { PLANNING_ACTIONS } from './planningActions';
import { SHOOT_DAY_ACTIONS } from './shootDayActions';

export const DEVICE_COUNT = 3;
export const ACTIONS = { ...INVENTORY_ACTIONS, ...PLANNING_ACTIONS, ...SHOOT_DAY_ACTIONS };

const MAX_STEP_COUNT = 90;
const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

/** These run more often, because their races decide what is packed, flagged and restored. */
const CONTENDED_ACTION_NAMES = [
  'packItem',
  'editShootList',
  'markReturned',
  'flagAtWrap',
  'returnRestAndFinish',
  'importEvent',
  'updateKit',
];

const generateStep = (weight: number, type: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    // An elapsed time of 0 makes ties.
    elapsedMs: fc.constantFrom(1_000, 0, 1, HOUR_MS),
    ...fields,
  }),
});

const generateAction = (weight: number, names: string[]) =>
  generateStep(weight, 'act', {
    name: fc.constantFrom(...names),
    numbers: fc.array(fc.nat(9_999), { minLength: 6, maxLength: 6 }),
  });

const networkFault = fc.option(fc.constantFrom(...NETWORK_FAULTS), { freq: 2, nil: undefined });
const storageFault = fc.record({
  kind: fc.constantFrom('crash', 'diskFull'),
  remainingWriteCount: fc.nat(12),
});

const step = fc.oneof(
  generateAction(40, Object.keys(ACTIONS)),
  generateAction(30, CONTENDED_ACTION_NAMES),
  generateStep(3, 'sync'),
  generateStep(6, 'sync', { faultsByMethod: fc.record({ post: networkFault, get: networkFault }) }),
  generateStep(3, 'sync', { storageFault }),
  generateStep(1, 'failStorage', { storageFault }),
  generateStep(2, 'setOnline', { isOnline: fc.constantFrom(true, true, false) }),
  generateStep(3, 'setClock', { skewMs: fc.constantFrom(0, YEAR_MS, -YEAR_MS, 90_000, -90_000) }),
  generateStep(3, 'deliverLateMessages'),
  generateStep(2, 'restart'),
  generateStep(1, 'revokeSession'),
  generateStep(2, 'signIn'),
);

/** A list of steps. The name of each step's `type` is a method of `Simulation`. */
export const scheduleArbitrary = fc.noBias(fc.array(step, { maxLength: MAX_STEP_COUNT, size: 'max' }));
