import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../services/api/Api';

type Options<Values extends FieldValues> = {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** The server's error codes that belong under a field, with the user's wording. */
  fieldErrorsByCode?: Record<string, { name: Path<Values>; message: string }>;
  sendRequest(values: Values): Promise<void>;
};

/** A form that is submitted to the server. `requestError` is the last failure that belongs to no field. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  fieldErrorsByCode = {},
  sendRequest,
}: Options<Values>) {
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [requestError, setRequestError] = useState<unknown>();
  // A busy button ignores taps, but the keyboard's return key does not.
  const isPending = useRef(false);

  async function submitForm(): Promise<void> {
    if (isPending.current) return;
    isPending.current = true;
    setRequestError(undefined);
    await handleSubmit((values) =>
      sendRequest(values).catch((error: unknown) => {
        const fieldError = error instanceof ApiError ? fieldErrorsByCode[error.code] : undefined;
        if (fieldError) setError(fieldError.name, { message: fieldError.message }, { shouldFocus: true });
        else setRequestError(error);
      }),
    )();
    isPending.current = false;
  }

  const { isDirty, isSubmitting } = formState;
  return {
    control,
    getValues,
    setFocus,
    isDirty,
    isSubmitting,
    requestError,
    submit: () => void submitForm(),
  };
}
