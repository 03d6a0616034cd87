import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoadPlate } from '@/components/reference/RoadPlate';
import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconCircle';
import type { NavigationTarget } from '@/domain/routing/target';
import { useTargetLabel } from '@/hooks/navigate/useTargetLabel';
import { SPACING } from '@/theme/metrics';

interface TargetSummaryProps {
  target: NavigationTarget;
  isLarge?: boolean;
  caption?: ReactNode;
}

export function TargetSummary({ target, isLarge, caption }: TargetSummaryProps): ReactElement {
  const { reference, title, details } = useTargetLabel(target);
  return (
    <View style={styles.row}>
      {reference ? <RoadPlate road={reference} /> : <IconCircle name='location' tone='danger' />}
      <View style={styles.text}>
        <AppText variant={isLarge ? 'title' : 'bodyStrong'} numberOfLines={3}>
          {title}
        </AppText>
        {details !== '' && <AppText variant='label'>{details}</AppText>}
        {caption !== undefined && (
          <AppText variant='caption' color='textSecondary' isTabular>
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
