import { useMemo } from 'react';
import { createMoneyFormatter, type MoneyFormatter } from '../features/money/createMoneyFormatter';
import { getCurrency } from '../features/settings/currencySetting';
import { useRecords } from './useRecords';
import { useServices } from './useServices';

/** Formats the account's currency in the phone's locale. */
export function useMoneyFormatter(): MoneyFormatter {
  const { languageTag, currencyCode } = useServices().locale;
  const currency = useRecords((records) => getCurrency(records, currencyCode));
  return useMemo(() => createMoneyFormatter(languageTag, currency), [languageTag, currency]);
}
