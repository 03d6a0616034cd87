import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import type { NavigationTarget } from '@/domain/routing/target';
import { useGuidance } from '@/hooks/navigate/useGuidance';
import { useGuidanceCamera } from '@/hooks/navigate/useGuidanceCamera';
import { useGuidanceScreen } from '@/hooks/navigate/useGuidanceScreen';
import { createStylesHook } from '@/theme/createStylesHook';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';

import { GuidanceHeadline } from './GuidanceHeadline';
import { GuidanceMap } from './GuidanceMap';
import { GuidanceSheet } from './GuidanceSheet';

const CONTROLS_HEIGHT = MIN_TARGET_SIZE + SPACING.lg;

/** The part of the map that the sheet never covers. */
const MIN_MAP_HEIGHT = 120;

interface GuidanceViewProps {
  target: NavigationTarget;
  onBack(): void;
  onEnd(): void;
  onRestart(): void;
}

function GuidanceView({ target, onBack, onEnd, onRestart }: GuidanceViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const guidance = useGuidance(target);
  const { camera, mode, setMode } = useGuidanceCamera(target, guidance.userPoint);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [sheetTop, setSheetTop] = useState(height);
  const animatedSheetTop = useSharedValue(height);
  const controlsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: animatedSheetTop.get() - CONTROLS_HEIGHT }],
  }));

  return (
    <View style={styles.page}>
      <View style={StyleSheet.absoluteFill}>
        <GuidanceMap
          target={target}
          camera={camera}
          isCameraReleased={mode === 'released'}
          padding={{ top: headerHeight, bottom: height - sheetTop }}
          onDrag={() => setMode('released')}
        />
      </View>
      <View
        style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <GuidanceHeadline guidance={guidance} />
      </View>
      <IconButton
        variant='floating'
        icon='chevron-back'
        label={t('common.back')}
        onPress={onBack}
        style={styles.back}
      />
      <Animated.View style={[styles.controls, controlsStyle]}>
        <IconButton
          variant='floating'
          icon='map-outline'
          color={mode === 'overview' ? 'primary' : 'text'}
          label={t('guidance.showRoute')}
          onPress={() => setMode('overview')}
        />
        <IconButton
          variant='floating'
          icon='locate'
          color={mode === 'following' ? 'primary' : 'text'}
          label={t('map.recenter')}
          onPress={() => setMode('following')}
        />
      </Animated.View>
      <GuidanceSheet
        guidance={guidance}
        maxHeight={height - headerHeight - MIN_MAP_HEIGHT}
        animatedTop={animatedSheetTop}
        onSettle={setSheetTop}
        onEnd={onEnd}
        onRestart={onRestart}
      />
    </View>
  );
}

export function GuidanceScreen(): ReactElement | null {
  const { target, handleBack, handleEnd, handleRestart } = useGuidanceScreen();
  return (
    target && (
      <GuidanceView
        target={target}
        onBack={handleBack}
        onEnd={handleEnd}
        onRestart={handleRestart}
      />
    )
  );
}

const useStyles = createStylesHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.mapLand },
  header: { paddingHorizontal: SPACING.lg },
  back: { marginTop: SPACING.md, marginLeft: SPACING.lg },
  // On the right, since Google's logo at the bottom left must stay visible.
  controls: {
    position: 'absolute',
    top: 0,
    right: SPACING.lg,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
}));
