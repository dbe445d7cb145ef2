import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { LIMITS } from '../../services/api/generated/constants';
import { IconButton } from '../icon-button/IconButton';
import { type FormFieldProps, FormTextField } from '../text-field/FormTextField';
import type { TextFieldProps } from '../text-field/TextField';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  TextFieldProps & {
    /** States the minimum length, and lets a password manager suggest one. */
    isNew?: boolean;
  };

export const PasswordField = <Values extends FieldValues, Output>({
  isNew,
  ...props
}: Props<Values, Output>) => {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      isCode
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${LIMITS.passwordMinLength} characters` : undefined}
      returnKeyType="go"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
};
