import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { selectPositionStatus } from '@/store/slices/positionSlice';
import { createStylesHook } from '@/theme/createStylesHook';
import { SPACING } from '@/theme/metrics';

import { AlternativeRoadOffer } from './AlternativeRoadOffer';
import { PositionMap } from './PositionMap';

export function MapCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isWaiting = useAppSelector((state) => selectPositionStatus(state) === 'waiting');

  if (isWaiting) {
    return (
      <Card style={[styles.card, styles.emptyCard]}>
        <Icon name='map-outline' size={32} />
      </Card>
    );
  }
  // The controls lie along the top, since Google's logo at the bottom must stay visible.
  return (
    <Card style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <PositionMap />
      </View>
      <View style={styles.controls}>
        <AlternativeRoadOffer />
        <IconButton
          variant='floating'
          icon='expand-outline'
          label={t('position.showMap')}
          onPress={() => navigation.navigate('PositionMap')}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    flexGrow: 1,
    minHeight: 84,
    padding: 0,
    overflow: 'hidden',
    backgroundColor: palette.mapLand,
  },
  emptyCard: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.inset },
  controls: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
}));
