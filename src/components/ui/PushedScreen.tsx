import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';

interface PushedScreenProps {
  title: string;
  /** `close` for a task that is finished or abandoned as a whole. */
  exit?: 'back' | 'close';
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A page on top of the tabs, with a button that leads back. */
export function PushedScreen({
  title,
  exit = 'back',
  headerAction,
  children,
}: PushedScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame edges={['top', 'bottom']}>
      <View style={styles.header}>
        <IconButton
          icon={exit === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${exit}`)}
          onPress={navigation.goBack}
        />
        <AppText role='heading' variant='heading' numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {headerAction}
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  title: { flex: 1 },
});
