import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { isServerUnreachable } from '../../services/api/Api';

const TIMEOUT_MS = 5_000;

/** What Sign in can offer on this device and server. It asks again on reconnect and on foreground. */
export function useSignInOptions() {
  const { api, appleSignIn, lifecycle, network } = useServices();
  const [options, setOptions] = useState({ canUseApple: false, canResetPassword: false, isOffline: false });

  useEffect(() => {
    async function loadOptions() {
      try {
        const server = await api.request('get', '/auth/options', { timeoutMs: TIMEOUT_MS });
        const canUseApple = server.appleSignIn && (await appleSignIn.isAvailable());
        setOptions({ canUseApple, canResetPassword: server.passwordReset, isOffline: false });
      } catch (error) {
        setOptions((previous) => ({ ...previous, isOffline: isServerUnreachable(error) }));
      }
    }
    void loadOptions();
    const unsubscribeFromNetwork = network.subscribe(loadOptions);
    const unsubscribeFromLifecycle = lifecycle.subscribe((isInForeground) => isInForeground && loadOptions());
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromLifecycle();
    };
  }, [api, appleSignIn, lifecycle, network]);

  return options;
}
