import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormCard } from '@/components/forms/FormCard';
import { FormTextField } from '@/components/forms/FormTextField';
import { EMAIL_INPUT_PROPS } from '@/components/forms/inputProps';
import { RequestErrorBanner } from '@/components/forms/RequestErrorBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAddMemberForm } from '@/hooks/license/useAddMemberForm';
import { SPACING } from '@/theme/metrics';

interface SeatsCardProps {
  usedCount: number;
  seatCount: number;
}

export function SeatsCard({ usedCount, seatCount }: SeatsCardProps): ReactElement {
  const { t } = useTranslation();
  const form = useAddMemberForm();
  const usage = t('seats.usage', { used: usedCount, count: seatCount });
  const isFull = usedCount >= seatCount;
  return (
    <FormCard>
      <View style={styles.usage}>
        <AppText variant='heading' isTabular>
          {usage}
        </AppText>
        <AppText variant='label' color={isFull ? 'warning' : 'textSecondary'} isTabular>
          {t('seats.free', { count: seatCount - usedCount })}
        </AppText>
      </View>
      <ProgressBar
        fraction={usedCount / seatCount}
        label={usage}
        color={isFull ? 'warning' : 'primary'}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name='email'
        label={t('seats.email')}
        hint={t('seats.emailHint')}
        autoComplete='off'
        returnKeyType='done'
        onSubmitEditing={form.handleSubmit}
        style={styles.field}
      />
      <RequestErrorBanner title={t('seats.changeFailed')} error={form.requestError} />
      <Button
        variant='tonal'
        icon='person-add-outline'
        label={t('seats.add')}
        isBusy={form.isSubmitting}
        onPress={form.handleSubmit}
      />
    </FormCard>
  );
}

const styles = StyleSheet.create({
  usage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  field: { marginTop: SPACING.xs },
});
