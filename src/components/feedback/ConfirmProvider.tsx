import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmContext, type ConfirmRequest } from '@/hooks/common/useConfirm';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import { IconCircle } from '../ui/IconCircle';

interface Confirmation extends ConfirmRequest {
  /** False while the answered dialog fades out. */
  isOpen: boolean;
  resolve(isConfirmed: boolean): void;
}

/** The app's one confirmation dialog, opened through `useConfirm`. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function requestConfirmation(request: ConfirmRequest): Promise<boolean> {
    Keyboard.dismiss();
    return new Promise((resolve) => setConfirmation({ ...request, isOpen: true, resolve }));
  }

  function handleAnswer(isConfirmed: boolean): void {
    if (confirmation === null) return;
    setConfirmation({ ...confirmation, isOpen: false });
    confirmation.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {confirmation && (
        <Dialog isOpen={confirmation.isOpen} onDismiss={() => handleAnswer(false)}>
          <View style={styles.content}>
            <IconCircle name={confirmation.icon} tone={confirmation.tone} size={52} />
            <AppText role='heading' variant='heading' isCentered style={styles.text}>
              {confirmation.title}
            </AppText>
            <AppText color='textSecondary' isCentered style={styles.text}>
              {confirmation.message}
            </AppText>
          </View>
          <ButtonRow>
            <Button
              variant='neutral'
              label={confirmation.cancelLabel ?? t('common.cancel')}
              onPress={() => handleAnswer(false)}
            />
            <Button
              variant={confirmation.tone === 'danger' ? 'danger' : 'primary'}
              label={confirmation.confirmLabel}
              onPress={() => handleAnswer(true)}
            />
          </ButtonRow>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch' },
  content: { alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.sm },
});
