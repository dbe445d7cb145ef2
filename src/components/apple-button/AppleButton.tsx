import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { ApiError, type ApiSchemas, hasErrorCode } from '../../services/api/Api';
import { describeApiError } from '../../services/api/describeApiError';
import { useTheme } from '../../theme/theme';
import { Button } from '../button/Button';
import { FieldError } from '../field-error/FieldError';

const BUTTON_HEIGHT = 52;

function describeFailure(error: unknown): string {
  if (hasErrorCode(error, 'apple_unavailable')) return "Apple isn't answering. Try again in a moment.";
  if (error instanceof ApiError && !hasErrorCode(error, 'invalid_apple_credential'))
    return describeApiError(error);
  return "Apple couldn't sign you in. Try again.";
}

type Props = { onSignedIn(response: ApiSchemas['AuthResponse']): void | Promise<void> };

/** Runs Sign in with Apple up to a new session, and shows any failure above itself. */
export const AppleButton = ({ onSignedIn }: Props) => {
  const { api, appleSignIn } = useServices();
  const theme = useTheme();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signIn() {
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      const body = await appleSignIn.requestCredential();
      if (body) await onSignedIn(await api.request('post', '/auth/apple', { body }));
    } catch (error) {
      setErrorMessage(describeFailure(error));
    }
    setIsBusy(false);
  }

  return (
    <>
      <FieldError message={errorMessage} />
      {/* Apple's button has no busy or disabled state. */}
      {isBusy ? (
        <Button isBusy label="Signing in" onPress={signIn} />
      ) : (
        <appleSignIn.Button
          color={theme.name === 'dark' ? 'white' : 'black'}
          height={BUTTON_HEIGHT}
          onPress={signIn}
        />
      )}
    </>
  );
};
