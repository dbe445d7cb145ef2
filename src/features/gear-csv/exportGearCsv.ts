import Papa from 'papaparse';
import { CATEGORY_LABELS, sortGearForDisplay } from '../gear/categories';
import { formatFlagLabel, findActiveFlag } from '../gear/gearStatus';
import type { GearItem, RecordReader } from '../records/types';
import { FORMULA_PATTERN } from './cellText';
import { FIELD_LABELS, GEAR_FIELDS } from './columns';

// Excel reads a file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = '\ufeff';

/** Never writes exactly three decimals, because 1.234 also reads as 1234. */
const formatValue = (value: number) => value.toFixed(4).replace(/00$/, '');

function listCells(gear: GearItem) {
  const cells = {
    ...gear,
    category: CATEGORY_LABELS[gear.category],
    highValue: gear.highValue ? 'Yes' : 'No',
    value: gear.value === null ? null : formatValue(gear.value),
  };
  return GEAR_FIELDS.map((field) => cells[field]);
}

export function exportGearCsv(records: RecordReader, currency: string): string {
  const fields = [...Object.values(FIELD_LABELS), 'Currency', 'Status'];
  const data = sortGearForDisplay(records.list('gearItem')).map((gear) => {
    const flag = findActiveFlag(records, gear.id);
    return [...listCells(gear), gear.value === null ? null : currency, flag ? formatFlagLabel(flag) : 'OK'];
  });
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
