import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ZodType } from 'zod';

import { formatApiError } from '@/formatters/formatApiError';
import type { ApiErrorCode } from '@/store/api/apiError';

interface ApiFormOptions<Values extends FieldValues, Body> {
  schema: ZodType<Body, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** The field that shows an error code. Any other code becomes `requestError`. */
  errorFields?: Partial<Record<ApiErrorCode, NoInfer<FieldPath<Values>>>>;
  /** Resolves to the error code, or to null on success. */
  sendRequest(body: Body): Promise<ApiErrorCode | null>;
}

export interface ApiForm<Values extends FieldValues, Body = Values> extends Pick<
  UseFormReturn<Values, unknown, Body>,
  'control' | 'getValues' | 'reset' | 'setFocus' | 'subscribe'
> {
  isSubmitting: boolean;
  /** True from a successful request until `reset`. */
  isSent: boolean;
  requestError: string | undefined;
  handleSubmit(): void;
}

/** A form that is validated by `schema`, sent to the server, and keeps its text on failure. */
export function useApiForm<Values extends FieldValues, Body extends FieldValues>({
  schema,
  defaultValues,
  errorFields,
  sendRequest,
}: ApiFormOptions<Values, Body>): ApiForm<Values, Body> {
  const { t } = useTranslation();
  const { control, getValues, handleSubmit, reset, setError, setFocus, subscribe } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { errors, isSubmitting, isSubmitSuccessful } = useFormState({ control });

  async function submitBody(body: Body): Promise<void> {
    Keyboard.dismiss();
    const errorCode = await sendRequest(body);
    if (errorCode === null) return;
    setError(errorFields?.[errorCode] ?? 'root', { message: formatApiError(errorCode, t) });
  }

  return {
    control,
    getValues,
    reset,
    setFocus,
    subscribe,
    isSubmitting,
    isSent: isSubmitSuccessful,
    requestError: errors.root?.message,
    handleSubmit() {
      // The keyboard's return key stays enabled while the button is busy.
      if (!isSubmitting) void handleSubmit(submitBody)();
    },
  };
}
