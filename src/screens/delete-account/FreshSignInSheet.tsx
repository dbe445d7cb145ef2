import { useState } from 'react';
import { AppText } from '../../components/app-text/AppText';
import { AppleButton } from '../../components/apple-button/AppleButton';
import { FieldError } from '../../components/field-error/FieldError';
import { PasswordField } from '../../components/password-field/PasswordField';
import { Sheet } from '../../components/sheet/Sheet';
import { SubmitButton } from '../../components/submit-button/SubmitButton';
import { useAccountState } from '../../hooks/useAccount';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useSessionState';
import type { ApiSchemas } from '../../services/api/Api';
import { confirmPasswordSchema } from '../../validation/authSchemas';

/** Signs in again, and finishes the deletion with the new session. */
export const FreshSignInSheet = ({ onClose }: { onClose(): void }) => {
  const { api, session } = useServices();
  const { id: userId, email } = useAccountState((state) => state.user);
  const usesApple = useSessionState((state) => state.signInMethod === 'apple');
  const [isOtherAccount, setIsOtherAccount] = useState(false);

  async function deleteAccount({ token, user }: ApiSchemas['AuthResponse']): Promise<void> {
    // The phone's Apple Account can change, and then signs in to a different Kitcall account.
    setIsOtherAccount(user.id !== userId);
    if (user.id !== userId) return api.request('post', '/auth/logout', { token });
    await api.request('delete', '/account', { token });
    session.eraseDeletedAccount(userId);
  }

  const form = useRequestForm({
    schema: confirmPasswordSchema,
    defaultValues: { password: '' },
    fieldErrorsByCode: { wrong_password: { name: 'password', message: 'Wrong password' } },
    sendRequest: async ({ password }) =>
      deleteAccount(await api.request('post', '/auth/login', { body: { email: email ?? '', password } })),
  });

  const actions = usesApple ? (
    <AppleButton onSignedIn={deleteAccount} />
  ) : (
    <SubmitButton label="Confirm and delete" variant="destructive" form={form} />
  );

  return (
    <Sheet title="Confirm it's you" actions={actions} onClose={onClose}>
      <AppText tone="muted">Sign in once more, and your account is deleted right away.</AppText>
      {!usesApple && (
        <PasswordField
          autoFocus
          control={form.control}
          name="password"
          label="Password"
          onSubmitEditing={form.submit}
        />
      )}
      <FieldError message={isOtherAccount ? "That's a different account. Nothing was deleted." : undefined} />
    </Sheet>
  );
};
