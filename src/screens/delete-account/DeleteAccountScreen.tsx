import { useState } from 'react';
import { View } from 'react-native';
import { ExportDataRow } from '../../components/export-data-row/ExportDataRow';
import { Notice } from '../../components/notice/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SubmitButton } from '../../components/submit-button/SubmitButton';
import { FormTextField } from '../../components/text-field/FormTextField';
import { useAccount } from '../../hooks/useAccount';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServices } from '../../hooks/useServices';
import { hasErrorCode } from '../../services/api/Api';
import { deleteAccountSchema } from '../../validation/authSchemas';
import { DeletionSummary } from './DeletionSummary';
import { FreshSignInSheet } from './FreshSignInSheet';

export const DeleteAccountScreen = () => {
  const { session } = useServices();
  const { api, userId, token } = useAccount();
  const [isSignInNeeded, setIsSignInNeeded] = useState(false);
  const form = useRequestForm({
    schema: deleteAccountSchema,
    defaultValues: { confirmation: '' },
    async sendRequest() {
      if (token === null) return setIsSignInNeeded(true);
      try {
        await api.request('delete', '/account');
        session.eraseDeletedAccount(userId);
      } catch (error) {
        if (!hasErrorCode(error, 'fresh_sign_in_required')) throw error;
        setIsSignInNeeded(true);
      }
    },
  });

  return (
    <Screen
      title="Delete account"
      actions={<SubmitButton label="Delete everything" variant="destructive" form={form} />}
    >
      <ScrollContent className="gap-4">
        <Notice
          tone="danger"
          title="No undo"
          message="Your account, shoots, kits, gear, flags and photos are deleted from the server and from every signed-in device."
        />
        <FormTextField
          isCode
          control={form.control}
          name="confirmation"
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <View>
          <DeletionSummary />
          <ExportDataRow />
        </View>
      </ScrollContent>
      {isSignInNeeded && <FreshSignInSheet onClose={() => setIsSignInNeeded(false)} />}
    </Screen>
  );
};
