import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormScrollContent } from '@/components/forms/FormScrollContent';
import { Button } from '@/components/ui/Button';
import { SPACING, TAB_BAR_OVERHANG } from '@/theme/metrics';

import { ActiveTargetCard } from './ActiveTargetCard';

interface TargetFormProps {
  /** Stays in view above the button. */
  result: ReactNode;
  isBusy?: boolean;
  onSubmit(): void;
  children: ReactNode;
}

/** Scrolling fields above a button that stays in reach, since a number pad has no return key. */
export function TargetForm({ result, isBusy, onSubmit, children }: TargetFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormScrollContent contentContainerStyle={styles.content}>
        <ActiveTargetCard />
        {children}
      </FormScrollContent>
      <View style={styles.footer}>
        {result}
        <Button icon='navigate' label={t('navigate.start')} isBusy={isBusy} onPress={onSubmit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: TAB_BAR_OVERHANG + SPACING.xs,
  },
});
