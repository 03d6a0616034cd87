import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormCard } from '@/components/forms/FormCard';
import { FormMessage } from '@/components/forms/FormMessage';
import { FormScrollContent } from '@/components/forms/FormScrollContent';
import { FormTextField } from '@/components/forms/FormTextField';
import { EMAIL_INPUT_PROPS } from '@/components/forms/inputProps';
import { RequestErrorBanner } from '@/components/forms/RequestErrorBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PushedScreen } from '@/components/ui/PushedScreen';
import { usePasswordLink } from '@/hooks/auth/usePasswordLink';

import type { ScreenProps } from '../screenProps';

/** Create account and Forgot password, which send the same request and differ only in wording. */
export function PasswordLinkScreen({ route }: ScreenProps<'PasswordLink'>): ReactElement {
  const { t } = useTranslation();
  const { purpose } = route.params;
  const { form, recipient, handleEdit, handleBackToSignIn } = usePasswordLink(route.params.email);

  const emailForm = (
    <FormCard>
      <FormMessage
        icon={purpose === 'createAccount' ? 'person-add-outline' : 'key-outline'}
        tone='primary'
        title={t(`passwordLink.${purpose}Title`)}
        message={t(`passwordLink.${purpose}Message`)}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name='email'
        label={t('signIn.email')}
        autoComplete='email'
        returnKeyType='send'
        onSubmitEditing={form.handleSubmit}
      />
      <RequestErrorBanner title={t('passwordLink.failed')} error={form.requestError} />
      <Button
        label={t('passwordLink.submit')}
        isBusy={form.isSubmitting}
        onPress={form.handleSubmit}
      />
    </FormCard>
  );

  const confirmation = (
    <>
      <FormCard>
        <FormMessage
          icon='mail-unread-outline'
          tone='success'
          title={t('passwordLink.sentTitle')}
          message={t('passwordLink.sentMessage', { email: recipient })}
        />
        <Button label={t('passwordLink.backToSignIn')} onPress={handleBackToSignIn} />
        <Button variant='neutral' label={t('passwordLink.sendAgain')} onPress={handleEdit} />
      </FormCard>
      <AppText variant='caption' color='textSecondary' isCentered>
        {t('passwordLink.sentHint')}
      </AppText>
    </>
  );

  return (
    <PushedScreen title={t(`signIn.${purpose}`)}>
      <FormScrollContent>{form.isSent ? confirmation : emailForm}</FormScrollContent>
    </PushedScreen>
  );
}
