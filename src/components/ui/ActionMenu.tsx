import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface MenuAction {
  icon: IconName;
  label: string;
  caption?: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionMenuProps {
  isOpen: boolean;
  title: string;
  actions: MenuAction[];
  /** Also called before the chosen action. */
  onDismiss(): void;
}

export function ActionMenu({ isOpen, title, actions, onDismiss }: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function handlePress(action: MenuAction): void {
    onDismiss();
    action.onPress();
  }

  return (
    <Portal>
      <Modal
        visible={isOpen}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={styles.card}
      >
        <ScrollView alwaysBounceVertical={false}>
          <AppText role='heading' variant='heading' style={styles.title}>
            {title}
          </AppText>
          {actions.map((action) => (
            <ListRow
              key={action.label}
              icon={action.icon}
              tone={action.isDestructive ? 'danger' : 'primary'}
              title={action.label}
              caption={action.caption}
              trailing={false}
              onPress={() => handlePress(action)}
            />
          ))}
          <Button
            variant='neutral'
            label={t('common.cancel')}
            onPress={onDismiss}
            style={styles.cancel}
          />
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStylesHook((palette) => ({
  modal: { justifyContent: 'flex-end', padding: SPACING.lg },
  card: { maxHeight: '100%', borderRadius: RADIUS.lg, backgroundColor: palette.surface },
  title: { padding: SPACING.lg, paddingBottom: SPACING.xs },
  cancel: { margin: SPACING.lg, marginTop: SPACING.sm },
}));
