import { addListener, removeListener } from '@reduxjs/toolkit';
import { type ReactElement, useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { showToast, type ToastContent } from '@/hooks/common/showToast';
import { useAppDispatch } from '@/hooks/common/useAppStore';
import { noticeRaised } from '@/store/notice';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SHADOWS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

function ToastCard({ tone, title, message, actions }: ToastContent): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View style={[styles.card, { borderColor: palette[tone] }]}>
      <View style={[styles.stripe, { backgroundColor: palette[tone] }]} />
      <View style={styles.content}>
        <Pressable role='alert' onPress={() => Toast.hide()} style={styles.text}>
          <AppText variant='bodyStrong'>{title}</AppText>
          {message !== undefined && (
            <AppText variant='caption' color='textSecondary'>
              {message}
            </AppText>
          )}
        </Pressable>
        {actions && (
          <View style={styles.actions}>
            <ButtonRow>
              {actions.map(({ label, onPress }) => (
                <Button
                  key={label}
                  variant='tonal'
                  isCompact
                  label={label}
                  onPress={() => {
                    Toast.hide();
                    onPress();
                  }}
                />
              ))}
            </ButtonRow>
          </View>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted off screen, where a screen reader would still find it.
  notice: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

const NOTICE_LISTENER = {
  actionCreator: noticeRaised,
  effect: ({ payload }: ReturnType<typeof noticeRaised>) => showToast(payload),
};

/** Draws toasts, and shows each notice that the store raises as one. */
export function ToastHost(): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    dispatch(addListener(NOTICE_LISTENER));
    return () => void dispatch(removeListener(NOTICE_LISTENER));
  }, [dispatch]);

  return <Toast type='notice' config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const useStyles = createStylesHook((palette) => ({
  card: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    marginHorizontal: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
  },
  stripe: { width: 5 },
  content: { flex: 1 },
  text: { gap: SPACING.xxs, padding: SPACING.md },
  actions: { padding: SPACING.md, paddingTop: 0 },
}));
