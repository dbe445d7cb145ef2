import type { CalendarServices } from '../../src/services/calendar/calendarServices';

const CLOSE_POLL_INTERVAL_MS = 250;

/** Shows the development server's consent page in a popup, which posts the redirect's query back. */
function openPopup(url: string, returnUrl: string): Promise<string | null> {
  return new Promise((resolve) => {
    const popup = window.open(url, '_blank', 'popup,width=460,height=640');
    if (!popup) throw new Error('The browser blocked the consent popup');

    const finishConsent = (redirectUrl: string | null) => {
      clearInterval(timer);
      removeEventListener('message', handleMessage);
      popup.close();
      resolve(redirectUrl);
    };
    const handleMessage = ({ source, data }: MessageEvent<string>) =>
      source === popup && finishConsent(returnUrl + data);
    const timer = setInterval(() => popup.closed && finishConsent(null), CLOSE_POLL_INTERVAL_MS);
    addEventListener('message', handleMessage);
  });
}

export const createBrowserCalendarServices = (): CalendarServices => ({ authBrowser: { open: openPopup } });
