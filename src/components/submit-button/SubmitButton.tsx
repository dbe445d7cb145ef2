import { describeApiError } from '../../services/api/describeApiError';
import { Button, type ButtonVariant } from '../button/Button';
import { FieldError } from '../field-error/FieldError';

type Props = {
  label: string;
  variant?: ButtonVariant;
  /** The result of `useRequestForm`. */
  form: { isSubmitting: boolean; requestError: unknown; submit(): void };
};

/** The failure shows above the button, where the keyboard cannot cover it. */
export const SubmitButton = ({ label, variant = 'primary', form }: Props) => (
  <>
    <FieldError message={form.requestError ? describeApiError(form.requestError) : undefined} />
    <Button label={label} variant={variant} isBusy={form.isSubmitting} onPress={form.submit} />
  </>
);
