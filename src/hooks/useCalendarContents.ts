import { useEffect, useEffectEvent, useState } from 'react';
import type { CalendarContents } from '../features/calendar-import/eventChanges';
import { hasErrorCode } from '../services/api/Api';
import { fetchCalendarContents } from '../services/calendar/calendarApi';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

type Result = { requestIndex: number; contents?: CalendarContents; error?: unknown };

/** Reads the calendar on mount, on `reload` and when the network returns. The last result stays during a read. */
export function useCalendarContents() {
  const { api, store, engine } = useAccount();
  const { network } = useServices();
  const [requestIndex, setRequestIndex] = useState(0);
  const [result, setResult] = useState<Result>();
  const reload = () => setRequestIndex((index) => index + 1);

  useEffect(() => {
    let isCurrent = true;
    fetchCalendarContents(api, store.records).then(
      (contents) => isCurrent && setResult({ requestIndex, contents }),
      (error: unknown) => {
        // The server has deleted the link, and a pull shows that in Settings.
        if (hasErrorCode(error, 'calendar_access_revoked')) void engine.sync();
        if (isCurrent) setResult({ requestIndex, error });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [api, store, engine, requestIndex]);

  const handleNetworkChange = useEffectEvent((isConnected: boolean) => {
    if (isConnected && hasErrorCode(result?.error, 'no_network')) reload();
  });
  useEffect(() => network.subscribe((isConnected) => handleNetworkChange(isConnected)), [network]);

  return {
    contents: result?.contents,
    error: result?.error,
    isLoading: result?.requestIndex !== requestIndex,
    reload,
  };
}
