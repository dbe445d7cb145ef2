import { AppText } from '../../components/app-text/AppText';
import { EmailField } from '../../components/email-field/EmailField';
import { PasswordField } from '../../components/password-field/PasswordField';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SubmitButton } from '../../components/submit-button/SubmitButton';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServices } from '../../hooks/useServices';
import { createAccountSchema } from '../../validation/authSchemas';

export const CreateAccountScreen = () => {
  const { api, session } = useServices();
  const form = useRequestForm({
    schema: createAccountSchema,
    defaultValues: { email: '', password: '' },
    fieldErrorsByCode: {
      email_taken: { name: 'email', message: 'This email already has an account. Sign in instead.' },
    },
    sendRequest: async (body) => session.signIn(await api.request('post', '/auth/signup', { body })),
  });

  return (
    <Screen title="New account" actions={<SubmitButton label="Create account" form={form} />}>
      <ScrollContent className="gap-4">
        <AppText tone="muted">
          Your account keeps your gear, kits and shoots in step on every device. Kitcall is free.
        </AppText>
        <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label="Password"
          onSubmitEditing={form.submit}
        />
      </ScrollContent>
    </Screen>
  );
};
