import { detectMapping } from './columns';

it.each([
  ['name', ['Name', 'NAME', 'Item Name', 'Asset Name', 'Entry Name', 'title', 'item_name', 'HB.name']],
  ['brand', ['Brand', 'Manufacturer', 'HB.manufacturer']],
  ['model', ['Model', 'Model No.', 'HB.model_number']],
  ['serial', ['Serial', 'Serial Number', 'S/N', 'Serial #', 'HB.serial_number']],
  ['category', ['Category']],
  ['highValue', ['High-value']],
  ['value', ['Value', 'Price', 'Purchase Cost', 'Value (USD)', 'HB.purchase_price']],
  ['purchaseDate', ['Purchase date', 'Purchased', 'HB.purchase_time']],
])('recognizes the headers of %s', (field, headers) => {
  expect(headers.map((header) => detectMapping(['Notes', header]))).toEqual(
    headers.map(() => ({ [field]: 1 })),
  );
});

it('prefers the more specific of two headers for one field', () => {
  expect(detectMapping(['Description', 'Asset Name', 'Model No.', 'Model'])).toEqual({ name: 1, model: 3 });
});
