import type { FieldValues } from 'react-hook-form';
import { type FormFieldProps, FormTextField } from '../text-field/FormTextField';
import type { TextFieldProps } from '../text-field/TextField';

export const EmailField = <Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & Omit<TextFieldProps, 'label'>,
) => (
  <FormTextField
    label="Email"
    inputMode="email"
    autoComplete="email"
    textContentType="username"
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="next"
    submitBehavior="submit"
    {...props}
  />
);
