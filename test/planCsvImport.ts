import {
  detectImportOptions,
  type ImportOptions,
  planGearImport,
} from '../src/features/gear-csv/planGearImport';
import { readCsvTable } from '../src/features/gear-csv/readCsvTable';
import type { GearItem } from '../src/features/records/types';
import { completeTask } from './completeTask';

type Settings = Partial<ImportOptions> & { ownedGear?: readonly GearItem[] };

/** The preview of a file with this content. `items` holds the fields of its new rows. */
export function planCsvImport(content: string | Uint8Array, { ownedGear = [], ...options }: Settings = {}) {
  const table = readCsvTable(Buffer.from(content));
  const plan = completeTask(planGearImport(table, { ...detectImportOptions(table), ...options }, ownedGear));
  return { ...plan, items: plan.readyRows.map((row) => row.fields) };
}
