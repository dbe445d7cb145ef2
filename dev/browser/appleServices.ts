import type { AppleServices } from '../../src/services/apple/appleServices';
import { BrowserAppleButton } from './BrowserAppleButton';
import { getStandInSetting } from './standInSettings';

/** Set `standIn.appleEmail` to sign in as that Apple user, with a credential from the development server. */
export const createBrowserAppleServices = (apiUrl: string): AppleServices => ({
  appleSignIn: {
    isAvailable: async () => getStandInSetting('appleEmail') !== null,
    async requestCredential() {
      const url = `${apiUrl}/dev/apple-credentials/${getStandInSetting('appleEmail')}`;
      return (await fetch(url, { method: 'POST' })).json();
    },
    Button: BrowserAppleButton,
  },
});
