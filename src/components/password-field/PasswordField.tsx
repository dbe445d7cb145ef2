import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../icon-button/IconButton';
import { type FormFieldProps, FormTextField } from '../text-field/FormTextField';
import type { TextFieldProps } from '../text-field/TextField';

export const PasswordField = <Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & TextFieldProps,
) => {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      isCode
      secureTextEntry={!isVisible}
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
