import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 60_000;

/** The current time, refreshed every minute and on returning to the foreground. */
export function useNow(): Date {
  const { getTime, lifecycle } = useServices();
  const [now, setNow] = useState(() => new Date(getTime()));
  useEffect(() => {
    const refresh = () => setNow(new Date(getTime()));
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(refresh);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [getTime, lifecycle]);
  return now;
}
