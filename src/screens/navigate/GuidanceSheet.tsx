import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
  const [summaryHeight, setSummaryHeight] = useState(0);
  const { target, roadMeters, straightMeters, isMeasured, arrival } = guidance;
  const hasDeparted = straightMeters !== null && straightMeters > DEPARTURE_RADIUS_METERS;
  const bottomPadding = Math.max(insets.bottom, SPACING.md);

  return (
    <BottomSheet
      index={1}
      snapPoints={[HANDLE_HEIGHT + summaryHeight + SPACING.md]}
      maxDynamicContentSize={maxHeight}
      animatedPosition={animatedTop}
      onChange={(_index, top) => onSettle(top)}
      accessible={false}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={styles.sheet}
    >
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom: bottomPadding }]}>
          <View
            style={styles.summary}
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
  summary: { gap: SPACING.md },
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
