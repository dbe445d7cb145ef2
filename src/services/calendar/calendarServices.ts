import { openAuthSessionAsync } from 'expo-web-browser';

export type AuthBrowser = {
  /** Shows `url` until it redirects to `returnUrl`. Resolves to the redirect, or `null` if the user closed it. */
  open(url: string, returnUrl: string): Promise<string | null>;
};

export type CalendarServices = { authBrowser: AuthBrowser };

export const createDeviceCalendarServices = (): CalendarServices => ({
  authBrowser: {
    async open(url, returnUrl) {
      const result = await openAuthSessionAsync(url, returnUrl);
      return result.type === 'success' ? result.url : null;
    },
  },
});
