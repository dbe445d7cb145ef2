import { buildGear, buildRecords, buildShoot, buildShootItem } from '../../../test/builders';
import { deleteRecord, updateRecord } from '../../features/records/changes';
import { describeWrite } from './describeWrite';

const gear = buildGear({ name: 'Tripod' });
const shoot = buildShoot({ title: 'Roof survey' });
const item = buildShootItem(shoot, gear);
const { records } = buildRecords(gear, shoot, item);

it.each([
  ['Adding Drone', buildGear({ name: 'Drone' })],
  ['Changing Roof survey', updateRecord('shoot', shoot.id, { lockboxCode: '4071' })],
  ['Packing Tripod', updateRecord('shootItem', item.id, { packedCount: 1 })],
  ['Unpacking Tripod', updateRecord('shootItem', item.id, { packedCount: 0 })],
  ['Wrapping Tripod', updateRecord('shootItem', item.id, { wrapResult: 'returned' })],
  ['Deleting a kit', deleteRecord('kit', 'unknown')],
])('describes a write as "%s"', (expectedText, change) => {
  expect(describeWrite(records, { id: 'write', updatedAt: '', changes: [change] })).toBe(expectedText);
});
