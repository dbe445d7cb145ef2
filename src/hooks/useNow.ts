import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 60_000;

/** The current time, refreshed every minute and on returning to the foreground. */
export function useNow(): Date {
  const { getTime, lifecycle } = useServices();
  const [now, setNow] = useState(() => new Date(getTime()));
  useEffect(() => {
    const refreshTime = () => setNow(new Date(getTime()));
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [getTime, lifecycle]);
  return now;
}
