import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { AppText } from '../../components/app-text/AppText';
import { Button } from '../../components/button/Button';
import { EmailField } from '../../components/email-field/EmailField';
import { FieldError } from '../../components/field-error/FieldError';
import { PasswordField } from '../../components/password-field/PasswordField';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useServices } from '../../hooks/useServices';
import { hasErrorCode } from '../../services/api/Api';
import { describeApiError } from '../../services/api/describeApiError';
import { LIMITS } from '../../services/api/generated/constants';
import { createAccountSchema } from '../../validation/authSchemas';

export const CreateAccountScreen = () => {
  const { api, session } = useServices();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(createAccountSchema),
    defaultValues: { email: '', password: '' },
  });

  const createAccount = handleSubmit(async (body) => {
    try {
      session.signIn(await api.request('post', '/auth/signup', { body }));
    } catch (error) {
      if (hasErrorCode(error, 'email_taken'))
        setError(
          'email',
          { message: 'This email already has an account. Sign in instead.' },
          { shouldFocus: true },
        );
      else setError('root', { message: describeApiError(error) });
    }
  });

  return (
    <Screen
      title="New account"
      actions={
        <Button
          label="Create account"
          variant="primary"
          isBusy={formState.isSubmitting}
          onPress={createAccount}
        />
      }
    >
      <ScrollContent className="gap-4">
        <AppText tone="muted">
          Your account keeps your gear, kits and shoots in step on every device. Kitcall is free.
        </AppText>
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          hint={`At least ${LIMITS.passwordMinLength} characters`}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={() => void createAccount()}
        />
        <FieldError message={formState.errors.root?.message} />
      </ScrollContent>
    </Screen>
  );
};
