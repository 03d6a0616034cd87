import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoTile } from '@/components/saved/PhotoTile';
import { SaveReferenceButton } from '@/components/saved/SaveReferenceButton';
import { ActionTile } from '@/components/ui/ActionTile';
import { useAppDispatch, useAppSelector } from '@/hooks/common/useAppStore';
import { selectTarget } from '@/store/slices/navigationSlice';
import { roadOptionsRequested } from '@/store/slices/positionSlice';
import { SPACING, TAB_BAR_OVERHANG } from '@/theme/metrics';
import { useIsCompactWindow } from '@/theme/useIsCompactWindow';

export function PositionActions(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isCompact = useIsCompactWindow();
  const hasTarget = useAppSelector((state) => selectTarget(state) !== null);

  function handleNavigate(): void {
    if (hasTarget) navigation.navigate('Guidance');
    else navigation.navigate('Tabs', { screen: 'Navigate' });
  }

  return (
    <View style={styles.actions}>
      <View style={styles.tiles}>
        <PhotoTile />
        <ActionTile
          icon={hasTarget ? 'navigate' : 'navigate-outline'}
          label={t(hasTarget ? 'navigate.resume' : 'position.navigate')}
          onPress={handleNavigate}
        />
        <ActionTile
          icon='git-branch-outline'
          label={t('override.choose')}
          onPress={() => dispatch(roadOptionsRequested())}
          style={isCompact && styles.wideTile}
        />
        {isCompact && <SaveReferenceButton isTile />}
      </View>
      {!isCompact && <SaveReferenceButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: TAB_BAR_OVERHANG + SPACING.xs,
  },
  wideTile: { flex: 1.3 },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
});
