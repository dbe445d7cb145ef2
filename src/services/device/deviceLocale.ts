import { getCalendars, getLocales } from 'expo-localization';

export type DeviceLocale = { languageTag: string; uses24HourClock: boolean; currencyCode: string };

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, currencyCode }] = getLocales();
  return {
    languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
    currencyCode: currencyCode ?? 'USD',
  };
}
