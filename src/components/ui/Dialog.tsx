import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

interface DialogProps {
  isOpen: boolean;
  /** Called for a tap on the scrim and for Android's Back. */
  onDismiss(): void;
  children: ReactNode;
}

/** A centred card that stays above the keyboard and scrolls when it is too tall. */
export function Dialog({ isOpen, onDismiss, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Portal>
      <KeyboardAvoidingView behavior='padding' style={styles.layer}>
        <View style={styles.layer}>
          <Modal
            visible={isOpen}
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={styles.modal}
            contentContainerStyle={styles.card}
          >
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps='handled'
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStylesHook((palette) => ({
  layer: { flex: 1, pointerEvents: 'box-none' },
  modal: { alignItems: 'center', padding: SPACING.lg },
  card: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    borderRadius: RADIUS.lg,
    backgroundColor: palette.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
}));
