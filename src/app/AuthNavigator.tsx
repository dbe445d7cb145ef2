import { CreateAccountScreen } from '../screens/create-account/CreateAccountScreen';
import { ResetPasswordScreen } from '../screens/reset-password/ResetPasswordScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { Stack, ThemedNavigation } from './ThemedNavigation';

export const AuthNavigator = () => (
  <ThemedNavigation>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </ThemedNavigation>
);
