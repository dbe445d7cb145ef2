import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { CodeRequestStep } from './CodeRequestStep';
import { NewPasswordStep } from './NewPasswordStep';

export const ResetPasswordScreen = ({ route }: ScreenProps<'ResetPassword'>) => {
  const [{ email, isCodeSent }, setProgress] = useState({
    email: route.params?.email ?? '',
    isCodeSent: false,
  });
  return isCodeSent ? (
    <NewPasswordStep email={email} onRestart={() => setProgress({ email, isCodeSent: false })} />
  ) : (
    <CodeRequestStep
      initialEmail={email}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
};
