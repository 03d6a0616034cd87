import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RoadLink } from '@/domain/road/roadLink';

import { RoadPlate } from './RoadPlate';
import { AppText } from '../ui/AppText';
import { SelectableCard } from '../ui/SelectableCard';

interface RoadChoiceCardProps {
  link: RoadLink;
  title: string;
  details: string;
  distance: string | null;
  /** Highlights the card and says why. */
  selectionLabel?: string | null;
  onPress(): void;
}

export function RoadChoiceCard({
  link,
  title,
  details,
  distance,
  selectionLabel = null,
  onPress,
}: RoadChoiceCardProps): ReactElement {
  return (
    <SelectableCard isSelected={selectionLabel !== null} onPress={onPress}>
      <View style={styles.plate}>
        <RoadPlate road={link} />
      </View>
      <View style={styles.text}>
        <AppText variant='bodyStrong' isTabular>
          {title}
        </AppText>
        <AppText variant='caption' color='textSecondary'>
          {details}
        </AppText>
      </View>
      <View style={styles.distance}>
        <AppText variant='bodyStrong' isTabular>
          {distance}
        </AppText>
        {selectionLabel !== null && (
          <AppText variant='label' color='primary'>
            {selectionLabel}
          </AppText>
        )}
      </View>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  plate: { minWidth: 55, alignItems: 'center' },
  text: { flex: 1 },
  distance: { minWidth: 40, alignItems: 'flex-end' },
});
