import { buildRecords } from '../../../test/builders';
import { searchCurrencies } from './currencies';
import { getCurrency, initializeCurrency, setCurrency } from './currencySetting';

it('uses the default until a currency is chosen', () => {
  expect(getCurrency(buildRecords().records, 'CAD')).toBe('CAD');
});

it('replaces a currency that was chosen before', () => {
  const { records } = buildRecords(...setCurrency('EUR'), ...setCurrency('GBP'));

  expect(getCurrency(records, 'USD')).toBe('GBP');
});

it('does not let a default replace a choice that this device has not pulled yet', () => {
  const staleChanges = initializeCurrency(buildRecords().records, 'USD');

  const { records } = buildRecords(...setCurrency('EUR'), ...staleChanges);

  expect(getCurrency(records, 'USD')).toBe('EUR');
});

it('finds a currency by name', () => {
  expect(searchCurrencies('swiss', 'USD')).toEqual([{ code: 'CHF', name: 'Swiss franc' }]);
});

it('offers a code that is not listed', () => {
  expect(searchCurrencies('kes', 'USD')).toEqual([{ code: 'KES', name: 'Other currency' }]);
});
