import Check from 'lucide-react-native/icons/check';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppleButton } from '../../components/apple-button/AppleButton';
import { Button } from '../../components/button/Button';
import { EmailField } from '../../components/email-field/EmailField';
import { Notice } from '../../components/notice/Notice';
import { PasswordField } from '../../components/password-field/PasswordField';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SubmitButton } from '../../components/submit-button/SubmitButton';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useSessionState';
import type { ScreenProps } from '../../navigation/routes';
import { isServerUnreachable } from '../../services/api/Api';
import { signInSchema } from '../../validation/authSchemas';
import { Brand } from './Brand';
import { useSignInOptions } from './useSignInOptions';

const TALL_WINDOW_HEIGHT = 800;

export const SignInScreen = ({ navigation }: ScreenProps<'SignIn'>) => {
  const { api, session } = useServices();
  const { storedUser, signInMethod, isAccountDeleted } = useSessionState((state) => state);
  const { canUseApple, canResetPassword, isOffline } = useSignInOptions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isWindowShort = useWindowDimensions().height < TALL_WINDOW_HEIGHT;
  const form = useRequestForm({
    schema: signInSchema,
    defaultValues: { email: (signInMethod === 'password' && storedUser?.email) || '', password: '' },
    fieldErrorsByCode: { wrong_password: { name: 'password', message: 'Wrong password' } },
    sendRequest: async (body) => session.signIn(await api.request('post', '/auth/login', { body })),
  });
  const canContinueOffline = storedUser !== null && (isOffline || isServerUnreachable(form.requestError));
  const areAlternativesHidden = isKeyboardVisible || (canContinueOffline && isOffline);

  const actions = (
    <>
      <SubmitButton label="Sign in" form={form} />
      {canContinueOffline && <Button label="Continue offline" onPress={() => session.continueOffline()} />}
      {/* Hidden, not unmounted: Apple's sheet can open the keyboard, and its outcome must still show. */}
      <View className="gap-2" style={{ display: areAlternativesHidden ? 'none' : 'flex' }}>
        {canUseApple && <AppleButton onSignedIn={(response) => session.signIn(response, 'apple')} />}
        <Button label="Create account" onPress={() => navigation.navigate('CreateAccount')} />
      </View>
    </>
  );

  return (
    <Screen actions={actions}>
      <ScrollContent className={`gap-4 ${isKeyboardVisible ? 'pt-4' : ''}`}>
        {!isKeyboardVisible && (
          <>
            <Brand isCompact={isWindowShort || storedUser !== null || isAccountDeleted} />
            {storedUser && (
              <Notice
                message={`You were signed out. ${canContinueOffline ? 'Keep working offline, and sign in later to sync.' : 'Your work is safe on this phone. Sign in to sync it.'}`}
              />
            )}
            {isAccountDeleted && (
              <Notice tone="foreground" icon={Check} message="Your account and all its data were deleted." />
            )}
          </>
        )}
        <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
        <View>
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            onSubmitEditing={form.submit}
          />
          {canResetPassword && (
            <Button
              label="Forgot password?"
              variant="link"
              className="self-end"
              onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
            />
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
};
