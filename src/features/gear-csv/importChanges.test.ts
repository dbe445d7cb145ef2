import { randomUUID } from 'node:crypto';
import { buildRecords } from '../../../test/builders';
import { planCsvImport } from '../../../test/planCsvImport';
import { LIMITS } from '../../services/api/generated/constants';
import { getCurrency } from '../settings/currencySetting';
import { importGearRows, splitImportRows } from './importChanges';

const context = { currency: 'EUR', createId: randomUUID };

it('saves every row in writes that the server accepts', () => {
  const rowCount = LIMITS.changesPerWrite + 1;
  const lines = Array.from({ length: rowCount }, (_, index) => `Cable ${index},5`);
  const { readyRows } = planCsvImport(['Name,Value', ...lines].join('\n'));
  const { records, apply } = buildRecords();

  const writes = splitImportRows(readyRows).map((rows) => importGearRows(records, rows, context));
  writes.forEach(apply);

  expect(Math.max(...writes.map((changes) => changes.length))).toBeLessThanOrEqual(LIMITS.changesPerWrite);
  expect(records.list('gearItem')).toHaveLength(rowCount);
});

it('stores the currency with the first values', () => {
  const { records, apply } = buildRecords();

  apply(importGearRows(records, planCsvImport('Name,Value\nTripod,5').readyRows, context));

  expect(getCurrency(records, 'USD')).toBe('EUR');
});
