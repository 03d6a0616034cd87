import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getResultErrorCode } from '@/store/api/apiError';
import { type QuoteRequest, useRequestQuoteMutation } from '@/store/api/generatedApi';
import { type QuoteDraft, quoteDraftChanged, selectQuoteDraft } from '@/store/slices/sessionSlice';

import { useAppDispatch, useAppSelector } from '../common/useAppStore';
import { createQuoteSchema } from '../forms/accountSchemas';
import { type ApiForm, useApiForm } from '../forms/useApiForm';

interface QuoteForm {
  form: ApiForm<QuoteDraft, QuoteRequest>;
  handleSendAnother(): void;
}

export function useQuoteForm(organizationName: string | null): QuoteForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectQuoteDraft);
  const [requestQuote] = useRequestQuoteMutation();
  const initialValues = { company: organizationName ?? '', seats: '', message: '' };
  const form = useApiForm({
    schema: createQuoteSchema(t),
    defaultValues: draft ?? initialValues,
    async sendRequest(quoteRequest) {
      const errorCode = getResultErrorCode(await requestQuote({ quoteRequest }));
      if (errorCode === null) dispatch(quoteDraftChanged(null));
      return errorCode;
    },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          // A copy, because Redux would freeze the object that the form mutates.
          if (type === 'change') dispatch(quoteDraftChanged({ ...values }));
        },
      }),
    [dispatch, subscribe],
  );

  return { form, handleSendAnother: () => form.reset(initialValues) };
}
