import { useState } from 'react';
import { useAccount } from './useAccount';

/** Returns the props that make a list sync when it is pulled down. */
export function usePullToRefresh() {
  const { engine } = useAccount();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void engine.sync().then(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
