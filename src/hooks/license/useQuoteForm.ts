import { useTranslation } from 'react-i18next';

import { getResultErrorCode } from '@/store/api/apiError';
import { type QuoteRequest, useRequestQuoteMutation } from '@/store/api/generatedApi';

import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { createQuoteSchema } from '../forms/accountSchemas';
import { type ApiForm, useApiForm } from '../forms/useApiForm';

export function useQuoteForm(
  organizationName: string | null,
): ApiForm<Record<keyof QuoteRequest, string>, QuoteRequest> {
  const { t } = useTranslation();
  const [requestQuote] = useRequestQuoteMutation();
  const form = useApiForm({
    schema: createQuoteSchema(t),
    defaultValues: { company: organizationName ?? '', seats: '', message: '' },
    sendRequest: (quoteRequest) => requestQuote({ quoteRequest }).then(getResultErrorCode),
  });
  useLeaveConfirmation(form.isDirty && !form.isSent, {
    icon: 'create-outline',
    tone: 'danger',
    title: t('quote.discardTitle'),
    message: t('quote.discardMessage'),
    confirmLabel: t('quote.discard'),
    cancelLabel: t('quote.keepEditing'),
  });
  return form;
}
