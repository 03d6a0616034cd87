import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { NavigationTarget } from '@/domain/routing/target';
import { useNearestReference } from '@/hooks/navigate/useNearestReference';
import { SPACING } from '@/theme/metrics';

import { TargetSummary } from './TargetSummary';

function NearestReference({ target }: { target: NavigationTarget }): string {
  return useNearestReference(target);
}

/** The point as the app has read it, so that a wrong one is noticed before driving. */
export function PointPreview({ target }: { target: NavigationTarget }): ReactElement {
  return (
    <Card accessible aria-live='polite' style={styles.card}>
      <TargetSummary
        target={target}
        caption={target.referenceText === null ? <NearestReference target={target} /> : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});
