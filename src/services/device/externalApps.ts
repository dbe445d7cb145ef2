import { setStringAsync } from 'expo-clipboard';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

export type ExternalApps = {
  copyText(text: string): Promise<unknown>;
  /** Rejects if the phone has no maps app. */
  openMaps(address: string): Promise<unknown>;
  openSettings(): Promise<unknown>;
};

export const deviceExternalApps: ExternalApps = {
  copyText: (text) => setStringAsync(text),
  openMaps: (address) =>
    openURL(`${Platform.OS === 'ios' ? 'maps://?q=' : 'geo:0,0?q='}${encodeURIComponent(address)}`),
  openSettings: () => openSettings(),
};
