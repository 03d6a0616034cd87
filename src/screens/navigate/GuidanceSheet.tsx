import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SheetHandle } from '@/components/ui/Sheet';
import { DEPARTURE_RADIUS_METERS } from '@/domain/routing/arrival';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { Guidance } from '@/hooks/navigate/useGuidance';
import { useOwnReference } from '@/hooks/navigate/useOwnReference';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SHADOWS, SPACING } from '@/theme/metrics';

import { GuidanceNotices } from './GuidanceNotices';
import { TargetSummary } from './TargetSummary';

const HANDLE_HEIGHT = 21;
const FADE_DISTANCE = 32;

/** The figure is already large, and has only half the screen's width. */
const MAX_DISTANCE_FONT_SCALE = 1.15;

interface DistanceTileProps {
  label: string;
  meters: number | null;
  isMeasured: boolean;
}

interface GuidanceSheetProps {
  guidance: Guidance;
  maxHeight: number;
  /** Follows the sheet's distance from the top of the screen. */
  animatedTop: SharedValue<number>;
  onSettle(top: number): void;
  onEnd(): void;
  onRestart(): void;
}

function DistanceTile({ label, meters, isMeasured }: DistanceTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const styles = useStyles();
  const distance = meters === null ? t('guidance.unknownDistance') : formatDistance(meters);
  return (
    <View accessible aria-label={`${label}: ${distance}`} style={styles.tile}>
      <AppText
        variant='pageTitle'
        color={meters !== null && isMeasured ? 'text' : 'textSecondary'}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_DISTANCE_FONT_SCALE}
      >
        {distance}
      </AppText>
      <AppText variant='caption' color='textSecondary'>
        {label}
      </AppText>
    </View>
  );
}

/** The target and its distances. Dragged down, it leaves out the notices and buttons. */
export function GuidanceSheet({
  guidance,
  maxHeight,
  animatedTop,
  onSettle,
  onEnd,
  onRestart,
}: GuidanceSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const ownReference = useOwnReference();
  const sheetRef = useRef<BottomSheet>(null);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const { target, roadMeters, straightMeters, isMeasured, arrival } = guidance;
  const hasDeparted = straightMeters !== null && straightMeters > DEPARTURE_RADIUS_METERS;
  const bottomPadding = Math.max(insets.bottom, SPACING.md);
  const collapsedHeight = HANDLE_HEIGHT + summaryHeight + bottomPadding;
  const collapsedTop = useSafeAreaFrame().height - collapsedHeight;
  // The details would show behind the home indicator, so they fade in as the sheet is raised.
  const detailsStyle = useAnimatedStyle(() => ({
    opacity: isCollapsed
      ? interpolate(collapsedTop - animatedTop.get(), [0, FADE_DISTANCE], [0, 1], 'clamp')
      : 1,
  }));

  // The details say whether the user arrived on another road.
  useEffect(() => {
    if (arrival !== null) sheetRef.current?.expand();
  }, [arrival]);

  return (
    <BottomSheet
      ref={sheetRef}
      index={1}
      snapPoints={[collapsedHeight]}
      maxDynamicContentSize={maxHeight}
      animatedPosition={animatedTop}
      onChange={(index, top) => {
        setIsCollapsed(index === 0);
        onSettle(top);
      }}
      accessible={false}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={styles.sheet}
    >
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom: bottomPadding }]}>
          <View
            style={styles.section}
            onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}
          >
            <TargetSummary isLarge target={target} caption={ownReference} />
            <View style={styles.tiles}>
              {arrival !== 'atTarget' && (
                <DistanceTile
                  label={t('guidance.roadDistance')}
                  meters={roadMeters}
                  isMeasured={isMeasured}
                />
              )}
              <DistanceTile
                label={t('guidance.straightDistance')}
                meters={straightMeters}
                isMeasured={isMeasured}
              />
            </View>
          </View>
          <Animated.View
            style={[styles.section, isCollapsed && styles.hiddenDetails, detailsStyle]}
          >
            <GuidanceNotices guidance={guidance} />
            {arrival === 'atTarget' ? (
              <ButtonRow>
                {hasDeparted && (
                  <Button variant='tonal' label={t('guidance.restart')} onPress={onRestart} />
                )}
                <Button label={t('guidance.done')} onPress={onEnd} />
              </ButtonRow>
            ) : (
              <Button variant='dangerTonal' label={t('guidance.end')} onPress={onEnd} />
            )}
          </Animated.View>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  section: { gap: SPACING.md },
  hiddenDetails: { pointerEvents: 'none' },
  tiles: { flexDirection: 'row', gap: SPACING.md },
  tile: {
    flex: 1,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: palette.inset,
  },
}));
