import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { createStylesHook } from '@/theme/createStylesHook';
import { SPACING } from '@/theme/metrics';

import { AlternativeRoadOffer } from './AlternativeRoadOffer';
import { PositionMap } from './PositionMap';
import { ReferenceCard } from './ReferenceCard';

export function PositionMapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [isFollowing, setIsFollowing] = useState(true);
  const [panelHeight, setPanelHeight] = useState(0);

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={StyleSheet.absoluteFill}>
        <PositionMap
          isInteractive
          isCameraReleased={!isFollowing}
          padding={{ top: insets.top, bottom: panelHeight }}
          onDrag={() => setIsFollowing(false)}
        />
      </View>
      <View style={styles.topControls}>
        <IconButton
          variant='floating'
          icon='chevron-back'
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <AlternativeRoadOffer />
      </View>
      <IconButton
        variant='floating'
        icon='locate'
        color={isFollowing ? 'primary' : 'text'}
        label={t('map.recenter')}
        onPress={() => setIsFollowing(true)}
        style={styles.recenter}
      />
      <View
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <ReferenceCard />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.mapLand },
  topControls: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    pointerEvents: 'box-none',
  },
  recenter: { alignSelf: 'flex-end', margin: SPACING.lg },
  panel: { paddingHorizontal: SPACING.lg },
}));
