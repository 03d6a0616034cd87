import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoadPlate } from '@/components/reference/RoadPlate';
import { AppText } from '@/components/ui/AppText';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { Sheet } from '@/components/ui/Sheet';
import { formatShortReference } from '@/domain/reference/formatReference';
import type { ReferencePoint } from '@/domain/reference/resolveReference';
import { getReference } from '@/domain/reference/roadReference';
import { usePointChoices } from '@/hooks/navigate/usePointChoices';

interface PointChoicesProps {
  points: ReferencePoint[];
  onChoose(point: ReferencePoint): void;
}

interface PointChoiceSheetProps extends PointChoicesProps {
  isOpen: boolean;
  onDismiss(): void;
}

function PointChoices({ points, onChoose }: PointChoicesProps): ReactElement[] {
  return usePointChoices(points).map(({ point, title, details, distance }) => (
    <SelectableCard key={point.link.id} onPress={() => onChoose(point)}>
      <RoadPlate road={point.link} />
      <View style={styles.text}>
        <AppText variant='bodyStrong'>{title}</AppText>
        <AppText variant='caption' color='textSecondary'>
          {details}
        </AppText>
      </View>
      <AppText variant='bodyStrong' isTabular>
        {distance}
      </AppText>
    </SelectableCard>
  ));
}

export function PointChoiceSheet({
  isOpen,
  points,
  onChoose,
  onDismiss,
}: PointChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const reference = points.length === 0 ? '' : formatShortReference(getReference(points[0]));
  return (
    <Sheet
      isOpen={isOpen}
      title={t('referenceLookup.chooseTitle')}
      caption={t('referenceLookup.chooseCaption', { reference, pointCount: points.length })}
      onDismiss={onDismiss}
    >
      <PointChoices points={points} onChoose={onChoose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
