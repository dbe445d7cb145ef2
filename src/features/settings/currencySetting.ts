import { createRecord, updateRecord } from '../records/changes';
import { ACCOUNT_SETTINGS_ID } from '../records/naturalIds';
import type { RecordChange, RecordReader } from '../records/types';

/** Returns the account's ISO 4217 code, or `defaultCurrency` until one is chosen. */
export const getCurrency = (records: RecordReader, defaultCurrency: string): string =>
  records.get('accountSettings', ACCOUNT_SETTINGS_ID)?.currency ?? defaultCurrency;

/** Sends both operations, because another device may have created the record and `create` then changes nothing. */
export const setCurrency = (currency: string): RecordChange[] => [
  createRecord('accountSettings', ACCOUNT_SETTINGS_ID, { currency }),
  updateRecord('accountSettings', ACCOUNT_SETTINGS_ID, { currency }),
];

/** Stores `defaultCurrency` if the account has none, so that a phone in another region does not relabel saved values. */
export const initializeCurrency = (records: RecordReader, defaultCurrency: string): RecordChange[] =>
  records.get('accountSettings', ACCOUNT_SETTINGS_ID)
    ? []
    : [createRecord('accountSettings', ACCOUNT_SETTINGS_ID, { currency: defaultCurrency })];
