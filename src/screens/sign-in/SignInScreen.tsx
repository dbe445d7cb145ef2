import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { AppText } from '../../components/app-text/AppText';
import { Button } from '../../components/button/Button';
import { CategoryIcon } from '../../components/category-icon/CategoryIcon';
import { EmailField } from '../../components/email-field/EmailField';
import { FieldError } from '../../components/field-error/FieldError';
import { Notice } from '../../components/notice/Notice';
import { PasswordField } from '../../components/password-field/PasswordField';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Viewfinder } from '../../components/viewfinder/Viewfinder';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/api/Api';
import { describeApiError } from '../../services/api/describeApiError';
import { signInSchema } from '../../validation/authSchemas';

export const SignInScreen = ({ navigation }: ScreenProps<'SignIn'>) => {
  const { api, session } = useServices();
  const storedUser = useStore(session.state, (state) => state.storedUser);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: storedUser?.email ?? '', password: '' },
  });

  const signIn = handleSubmit(async (body) => {
    try {
      session.signIn(await api.request('post', '/auth/login', { body }));
    } catch (error) {
      if (hasErrorCode(error, 'wrong_password'))
        setError('password', { message: 'Wrong password' }, { shouldFocus: true });
      else setError('root', { message: describeApiError(error) });
    }
  });

  return (
    <Screen
      actions={
        <>
          <Button label="Sign in" variant="primary" isBusy={formState.isSubmitting} onPress={signIn} />
          <Button label="Create account" onPress={() => navigation.navigate('CreateAccount')} />
        </>
      }
    >
      <ScrollContent className="gap-4 pt-8">
        <Viewfinder className="mb-3 items-center px-4 py-8">
          <CategoryIcon category="camera" size={72} />
          <AppText role="heading" variant="figure" className="uppercase">
            Kitcall
          </AppText>
          <AppText tone="muted" className="text-center">
            Pack it all. Bring it all home.
          </AppText>
        </Viewfinder>
        {storedUser && (
          <Notice message="You were signed out. Your work is still on this phone, and syncs when you sign in." />
        )}
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => void signIn()}
        />
        <FieldError message={formState.errors.root?.message} />
        {storedUser && formState.errors.root && (
          <Button label="Continue offline" onPress={() => session.continueOffline()} />
        )}
      </ScrollContent>
    </Screen>
  );
};
