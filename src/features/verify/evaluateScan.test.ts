import { buildGear, buildRecords } from '../../../test/builders';
import { evaluateScan } from './evaluateScan';

const camera = buildGear({ serial: 'AB-1234' });
const secondCamera = buildGear({ serial: 'ZX-9876' });
const drone = buildGear({ serial: null });
const { records } = buildRecords(camera, secondCamera, drone);

it.each([
  ['match', 'ab1234'],
  ['match', 'zx9876 ab1234'],
  ['otherGear', 'zx9876'],
  ['mismatch', 'ab1235'],
  ['unreadable', ' \n'],
  ['readerFailed', null],
])('gives %s for gear with a serial and the text %j', (expected, text) => {
  expect(evaluateScan(records, camera.id, text).kind).toBe(expected);
});

it.each([
  ['noSerial', 'QQ-5555'],
  ['noSerial', ''],
  ['noSerial', null],
  ['otherGear', 'zx9876'],
])('gives %s for gear without a serial and the text %j', (expected, text) => {
  expect(evaluateScan(records, drone.id, text).kind).toBe(expected);
});

it('treats deleted gear as having no serial', () => {
  expect(evaluateScan(records, buildGear().id, 'QQ-5555').kind).toBe('noSerial');
});
