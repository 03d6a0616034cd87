import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { RoadOption } from '@/domain/matching/roadMatch';
import { describeRoadOption } from '@/formatters/describeRoad';
import { useAppDispatch } from '@/hooks/common/useAppStore';
import { useVisibleSelector } from '@/hooks/common/useVisibleSelector';
import { roadPinned, selectPosition } from '@/store/slices/positionSlice';
import type { RootState } from '@/store/storeTypes';
import { createStylesHook } from '@/theme/createStylesHook';
import { MAIN_ACTION_HEIGHT, RADIUS, SHADOWS, SPACING } from '@/theme/metrics';

/** Three lines at this scale still fit on the smallest map. */
const MAX_OFFER_FONT_SCALE = 1.1;

function selectAlternative(state: RootState): RoadOption | null {
  const position = selectPosition(state);
  return position.status === 'matched' ? position.alternative : null;
}

/** Pins the second most probable road in one tap. It lies on the map, so nothing else moves. */
export function AlternativeRoadOffer(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const alternative = useVisibleSelector(selectAlternative);
  if (alternative === null) return null;

  const { reference, details } = describeRoadOption(alternative, t);
  return (
    <Touchable
      aria-label={t('override.switchTo', { reference })}
      onPress={() => dispatch(roadPinned(alternative.link))}
      style={styles.offer}
    >
      <Icon name='swap-horizontal' color='warning' />
      <View style={styles.text}>
        <AppText variant='bodyStrong' isTabular maxFontSizeMultiplier={MAX_OFFER_FONT_SCALE}>
          {t('override.alternative', { reference })}
        </AppText>
        <AppText
          variant='caption'
          color='textSecondary'
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_OFFER_FONT_SCALE}
        >
          {details}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  offer: {
    flex: 1,
    minHeight: MAIN_ACTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.warning,
    backgroundColor: palette.warningTint,
    boxShadow: SHADOWS.floating,
  },
  text: { flex: 1 },
}));
