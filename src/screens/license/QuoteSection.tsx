import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormCard } from '@/components/forms/FormCard';
import { FormMessage } from '@/components/forms/FormMessage';
import { FormTextField } from '@/components/forms/FormTextField';
import { RequestErrorBanner } from '@/components/forms/RequestErrorBanner';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useQuoteForm } from '@/hooks/license/useQuoteForm';
import type { Account } from '@/storage/sessionStorage';

export function QuoteSection({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { email, organizationName } = account;
  const { form, handleSendAnother } = useQuoteForm(organizationName);

  const quoteForm = (
    <FormCard>
      <FormTextField
        control={form.control}
        name='company'
        label={t('quote.company')}
        autoComplete='organization'
        autoCapitalize='words'
        returnKeyType='next'
        submitBehavior='submit'
        onSubmitEditing={() => form.setFocus('seats')}
      />
      <FormTextField
        control={form.control}
        name='seats'
        label={t('quote.seats')}
        inputMode='numeric'
        returnKeyType='next'
        submitBehavior='submit'
        onSubmitEditing={() => form.setFocus('message')}
      />
      <FormTextField
        control={form.control}
        name='message'
        label={t('quote.message')}
        placeholder={t('quote.messagePlaceholder')}
        multiline
      />
      <RequestErrorBanner title={t('quote.failed')} error={form.requestError} />
      <Button label={t('quote.submit')} isBusy={form.isSubmitting} onPress={form.handleSubmit} />
    </FormCard>
  );

  const confirmation = (
    <FormCard>
      <FormMessage
        icon='checkmark'
        tone='success'
        title={t('quote.sentTitle')}
        message={t('quote.sentMessage', { email })}
      />
      <Button
        variant='plain'
        isCompact
        label={t('quote.sendAnother')}
        onPress={handleSendAnother}
      />
    </FormCard>
  );

  return (
    <>
      <SectionLabel>
        {t(organizationName === null ? 'quote.newSection' : 'quote.renewalSection')}
      </SectionLabel>
      {form.isSent ? confirmation : quoteForm}
    </>
  );
}
