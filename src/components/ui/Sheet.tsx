import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_WINDOW_FRACTION = 0.75;

interface SheetProps {
  isOpen: boolean;
  title: string;
  caption?: string;
  /** For content that changes while it is open: a growing sheet would move each row upwards. */
  fixedHeight?: number;
  onDismiss(): void;
  children: ReactNode;
}

/** Keeps VoiceOver inside the sheet. */
function SheetContainer({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-modal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      opacity={1}
      style={[props.style, styles.backdrop]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.close')}
    />
  );
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** Slides in when it mounts, and out after it unmounts. */
function OpenSheet({ title, caption, fixedHeight, onDismiss, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const sheet = sheetRef.current;
    sheet?.present();
    return () => sheet?.dismiss();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  function handleDismiss(): void {
    // An unmounted sheet reports this after its animation, when the next one can already be open.
    if (sheetRef.current !== null) onDismiss();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      enableDynamicSizing={fixedHeight === undefined}
      maxDynamicContentSize={maxHeight}
      snapPoints={fixedHeight === undefined ? undefined : [Math.min(fixedHeight, maxHeight)]}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      style={styles.sheet}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role='heading' variant='title'>
                {title}
              </AppText>
              {caption !== undefined && (
                <AppText variant='caption' color='textSecondary'>
                  {caption}
                </AppText>
              )}
            </View>
            <IconButton
              icon='close'
              color='textSecondary'
              label={t('common.close')}
              onPress={onDismiss}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A modal bottom sheet that is as tall as its content, unless `fixedHeight` is given. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

const useStyles = createStylesHook((palette) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: palette.scrim },
  sheet: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: palette.surface,
  },
  handle: {
    width: 42,
    height: 5,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    marginBottom: SPACING.xs,
  },
  titles: { flex: 1 },
}));
