import type { GearFields } from '../gear/gearChanges';

export type GearField = keyof GearFields;

/** The index of the column that each field is read from. */
export type ColumnMapping = Partial<Record<GearField, number>>;

/** The export's headers, in its column order, and the field names of the import preview. */
export const FIELD_LABELS: Record<GearField, string> = {
  name: 'Name',
  brand: 'Brand',
  model: 'Model',
  serial: 'Serial',
  category: 'Category',
  highValue: 'High-value',
  value: 'Value',
  purchaseDate: 'Purchase date',
};

export const GEAR_FIELDS = Object.keys(FIELD_LABELS) as GearField[];

/** In the form of `normalizeHeader`. Where a file has several headers of one field, the first listed wins. */
const HEADER_ALIASES: Record<GearField, string> = {
  name: 'itemname assetname entryname productname gearname name title item product gear equipment description',
  brand: 'brand manufacturer make maker',
  model: 'model modelname modelno modelnumber',
  serial: 'serial serialnumber serialno serialnum sn',
  category: 'category categoryname type',
  highValue: 'highvalue',
  value: 'value insuredvalue replacementvalue purchaseprice purchasecost price cost pricepaid currentvalue',
  purchaseDate:
    'purchasedate datepurchased dateofpurchase purchased purchasedon purchasetime bought acquired',
};

/** Drops case, punctuation, a unit in parentheses and Homebox's `HB.` prefix. */
export const normalizeHeader = (header: string): string =>
  header.toLowerCase().replace(/^hb\.|\([^()]*\)|[^a-z0-9]/g, '');

export function detectMapping(headers: readonly string[]): ColumnMapping {
  const normalizedHeaders = headers.map(normalizeHeader);
  const mapping: ColumnMapping = {};
  for (const field of GEAR_FIELDS) {
    const alias = HEADER_ALIASES[field].split(' ').find((name) => normalizedHeaders.includes(name));
    if (alias) mapping[field] = normalizedHeaders.indexOf(alias);
  }
  return mapping;
}

/** Without a name column, an item is named after its brand and model. */
export const canNameItems = (mapping: ColumnMapping): boolean =>
  (mapping.name ?? mapping.model) !== undefined;
