import { AppText } from '../../components/app-text/AppText';
import { Button } from '../../components/button/Button';
import { PasswordField } from '../../components/password-field/PasswordField';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SubmitButton } from '../../components/submit-button/SubmitButton';
import { FormTextField } from '../../components/text-field/FormTextField';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServices } from '../../hooks/useServices';
import { resetPasswordSchema } from '../../validation/authSchemas';

type Props = { email: string; onRestart(): void };

export const NewPasswordStep = ({ email, onRestart }: Props) => {
  const { api, session } = useServices();
  const form = useRequestForm({
    schema: resetPasswordSchema,
    defaultValues: { code: '', newPassword: '' },
    fieldErrorsByCode: { invalid_code: { name: 'code', message: 'This code is wrong or has expired' } },
    sendRequest: async (values) =>
      session.signIn(await api.request('post', '/auth/reset-password', { body: { email, ...values } })),
  });

  return (
    <Screen title="Reset password" actions={<SubmitButton label="Save and sign in" form={form} />}>
      <ScrollContent className="gap-4">
        <AppText tone="muted">
          If <AppText>{email}</AppText> has a Kitcall password, a code is on its way. Check your spam folder
          too.
        </AppText>
        <FormTextField
          isCode
          control={form.control}
          name="code"
          label="Code"
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          isNew
          control={form.control}
          name="newPassword"
          label="New password"
          onSubmitEditing={form.submit}
        />
        <Button label="Get another code" variant="link" onPress={onRestart} />
      </ScrollContent>
    </Screen>
  );
};
