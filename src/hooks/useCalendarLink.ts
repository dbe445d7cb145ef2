import { useState } from 'react';
import { linkCalendar } from '../services/calendar/calendarApi';
import { describeCalendarError } from '../services/calendar/describeCalendarError';
import { useAccount } from './useAccount';
import { useAnnouncement } from './useAnnouncement';
import { useServices } from './useServices';

/** Connects and disconnects Google Calendar. Both resolve to whether the link changed. */
export function useCalendarLink() {
  const { api, engine } = useAccount();
  const { authBrowser } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  useAnnouncement(errorMessage);

  async function changeLink(sendRequests: () => Promise<boolean>): Promise<boolean> {
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      const hasChanged = await sendRequests();
      // A pull brings the new value of `user.calendarLinked`.
      if (hasChanged) await engine.sync();
      return hasChanged;
    } catch (error) {
      setErrorMessage(describeCalendarError(error));
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return {
    isBusy,
    errorMessage,
    connect: () => changeLink(() => linkCalendar(api, authBrowser)),
    disconnect: () => changeLink(() => api.request('delete', '/calendar/link').then(() => true)),
  };
}
