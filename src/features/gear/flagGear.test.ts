import { randomUUID } from 'node:crypto';
import { buildGear, buildRecords, getTimeFromNow } from '../../../test/builders';
import { RuleError } from '../records/RuleError';
import { flagGear } from './flagGear';
import { findActiveFlag } from './gearStatus';

const gear = buildGear();
const flag = { id: randomUUID(), kind: 'missing', note: 'Not in the van', at: getTimeFromNow(0) } as const;

it('creates an open flag without a shoot', () => {
  const { records, apply } = buildRecords(gear);

  apply(flagGear(records, gear.id, flag));

  expect(findActiveFlag(records, gear.id)).toMatchObject({ ...flag, shootId: null, cleared: false });
});

it('refuses gear that was deleted', () => {
  expect(() => flagGear(buildRecords().records, gear.id, flag)).toThrow(RuleError);
});
