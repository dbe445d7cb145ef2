import { AppText } from '../../components/app-text/AppText';
import { EmailField } from '../../components/email-field/EmailField';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SubmitButton } from '../../components/submit-button/SubmitButton';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServices } from '../../hooks/useServices';
import { resetRequestSchema } from '../../validation/authSchemas';

type Props = { initialEmail: string; onCodeSent(email: string): void };

export const CodeRequestStep = ({ initialEmail, onCodeSent }: Props) => {
  const { api } = useServices();
  const form = useRequestForm({
    schema: resetRequestSchema,
    defaultValues: { email: initialEmail },
    fieldErrorsByCode: {
      mail_failed: { name: 'email', message: "The email couldn't be sent. Try again in a moment." },
    },
    async sendRequest(body) {
      await api.request('post', '/auth/reset-code', { body });
      onCodeSent(body.email);
    },
  });

  return (
    <Screen title="Reset password" actions={<SubmitButton label="Send code" form={form} />}>
      <ScrollContent className="gap-4">
        <AppText tone="muted">We'll email you a code. Enter it here to choose a new password.</AppText>
        <EmailField control={form.control} name="email" returnKeyType="send" onSubmitEditing={form.submit} />
      </ScrollContent>
    </Screen>
  );
};
