import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/brand/BrandMark';
import { FormCard } from '@/components/forms/FormCard';
import { FormScrollContent } from '@/components/forms/FormScrollContent';
import { FormTextField } from '@/components/forms/FormTextField';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/components/forms/inputProps';
import { RequestErrorBanner } from '@/components/forms/RequestErrorBanner';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TRIAL_DAYS } from '@/domain/license/license';
import { useSignIn } from '@/hooks/auth/useSignIn';
import { SPACING } from '@/theme/metrics';
import { useIsCompactWindow } from '@/theme/useIsCompactWindow';

import type { ScreenProps } from '../screenProps';

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactWindow();
  const { form, wasTokenRejected, handleOpenPasswordLink } = useSignIn(route.params?.email);
  return (
    <ScreenFrame edges={['top', 'bottom']}>
      <FormScrollContent contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <BrandMark size={isCompact ? 48 : 72} />
          <AppText role='heading' variant='pageTitle' style={styles.appName}>
            {t('about.appName')}
          </AppText>
          <AppText color='textSecondary' isCentered>
            {t('signIn.tagline')}
          </AppText>
        </View>
        {wasTokenRejected && (
          <Banner
            tone='primary'
            icon='information-circle-outline'
            title={t('signIn.rejectedTitle')}
            message={t('signIn.rejectedMessage')}
          />
        )}
        <FormCard>
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={form.control}
            name='email'
            label={t('signIn.email')}
            autoComplete='username'
            returnKeyType='next'
            submitBehavior='submit'
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormTextField
            {...PASSWORD_INPUT_PROPS}
            control={form.control}
            name='password'
            label={t('signIn.password')}
            isPassword
            returnKeyType='go'
            onSubmitEditing={form.handleSubmit}
          />
          <RequestErrorBanner title={t('signIn.failed')} error={form.requestError} />
          <View style={styles.actions}>
            <Button
              label={t('signIn.submit')}
              isBusy={form.isSubmitting}
              onPress={form.handleSubmit}
            />
            <Button
              variant='plain'
              isCompact
              label={t('signIn.forgotPassword')}
              onPress={() => handleOpenPasswordLink('forgotPassword')}
            />
          </View>
        </FormCard>
        <Button
          variant='tonal'
          label={t('signIn.createAccount')}
          onPress={() => handleOpenPasswordLink('createAccount')}
        />
        <AppText variant='caption' color='textSecondary' isCentered style={styles.offer}>
          {t('signIn.offer', { days: TRIAL_DAYS })}
        </AppText>
      </FormScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.md },
  header: { alignItems: 'center', marginBottom: SPACING.md },
  appName: { marginTop: SPACING.md },
  actions: { gap: SPACING.xs, marginTop: SPACING.xs, marginBottom: -SPACING.md },
  offer: { marginHorizontal: SPACING.xl },
});
