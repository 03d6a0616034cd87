import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useMeasurements } from '@/hooks/position/useMeasurements';
import { createStylesHook } from '@/theme/createStylesHook';
import { SPACING } from '@/theme/metrics';

const UNKNOWN_VALUE = '–';

interface CoordinateLineProps {
  system: string;
  value: string | null;
  isCurrent: boolean;
}

function CoordinateLine({ system, value, isCurrent }: CoordinateLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.coordinateLine}>
      <AppText variant='caption' color='textSecondary'>
        {system}
      </AppText>
      <AppText
        variant='bodyStrong'
        color={isCurrent ? 'text' : 'textSecondary'}
        isTabular
        style={styles.coordinates}
      >
        {value ?? UNKNOWN_VALUE}
      </AppText>
    </View>
  );
}

export function MeasurementsCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { speed, speedUnit, wgs84, utm33, isCurrent } = useMeasurements();
  const speedLabel =
    speed === null ? t('position.speedUnknown') : t('position.speed', { speed, unit: speedUnit });
  return (
    <Card style={styles.card}>
      <View accessible aria-label={speedLabel} style={styles.speed}>
        <AppText
          variant='title'
          isTabular
          color={speed === null ? 'textSecondary' : 'text'}
          style={styles.speedValue}
        >
          {speed ?? UNKNOWN_VALUE}
        </AppText>
        <AppText variant='caption' color='textSecondary'>
          {speedUnit}
        </AppText>
      </View>
      <View style={styles.coordinateLines}>
        <CoordinateLine system='WGS84' value={wgs84} isCurrent={isCurrent} />
        <CoordinateLine system='UTM33' value={utm33} isCurrent={isCurrent} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 0,
    paddingRight: SPACING.md,
    paddingVertical: 10,
  },
  speed: { minWidth: 68, alignItems: 'center', paddingHorizontal: SPACING.sm },
  speedValue: { fontSize: 25 },
  coordinateLines: {
    flex: 1,
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    borderLeftWidth: 1,
    borderColor: palette.border,
  },
  coordinateLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  coordinates: { letterSpacing: -0.3 },
}));
