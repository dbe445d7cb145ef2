import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccount } from './useAccount';

/** Syncs every few seconds while the screen has focus, for two people who share one checklist. */
export function useFastPolling(): void {
  const { scheduler } = useAccount();
  useFocusEffect(useCallback(() => scheduler.requestFastPolling(), [scheduler]));
}
