import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { formatAge } from '@/formatters/formatAge';
import { useVisibleSelector } from '@/hooks/common/useVisibleSelector';
import { selectIsLoadingRoads } from '@/store/selectors/roadDataSelectors';
import { selectPosition } from '@/store/slices/positionSlice';
import type { RootState } from '@/store/storeTypes';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Explanation {
  /** Null while the app is waiting for something that will arrive by itself. */
  icon: IconName | null;
  title: string;
  message: string;
}

function getExplanation(state: RootState, t: TFunction): Explanation {
  const position = selectPosition(state);
  switch (position.status) {
    case 'noRoad':
      return {
        icon: 'trail-sign-outline',
        title: t('position.noRoadTitle'),
        message: t('position.noRoadMessage'),
      };
    case 'noData':
      if (selectIsLoadingRoads(state)) {
        return {
          icon: null,
          title: t('position.loadingTitle'),
          message: t('position.loadingMessage'),
        };
      }
      return {
        icon: 'cloud-offline-outline',
        title: t('position.noDataTitle'),
        message: t('position.noDataMessage'),
      };
    case 'lost':
      return {
        icon: 'locate-outline',
        title: t('position.lostTitle'),
        message: t('position.lostMessage', { age: formatAge(position.ageSeconds, t) }),
      };
    default:
      return {
        icon: null,
        title: t('position.waitingTitle'),
        message: t('position.waitingMessage'),
      };
  }
}

/** Takes the reference's position on the screen and says why there is none. */
export function NoReferenceCard(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const { icon, title, message } = useVisibleSelector(
    (state) => getExplanation(state, t),
    shallowEqual,
  );
  return (
    <Card style={styles.card}>
      {icon === null && (
        <View style={styles.skeleton}>
          <View style={[styles.bar, styles.prefixBar]} />
          <View style={[styles.bar, styles.meterBar]} />
        </View>
      )}
      <View style={styles.explanation}>
        {icon === null ? (
          <ActivityIndicator color={palette.primary} />
        ) : (
          <IconCircle name={icon} tone='neutral' size={52} />
        )}
        <View style={styles.text}>
          <AppText role='heading' variant='heading'>
            {title}
          </AppText>
          <AppText variant='caption' color='textSecondary'>
            {message}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { gap: SPACING.md },
  skeleton: { gap: SPACING.sm },
  bar: { borderRadius: RADIUS.sm, backgroundColor: palette.inset },
  prefixBar: { width: '50%', height: 26 },
  meterBar: { width: '68%', height: 48 },
  explanation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
}));
