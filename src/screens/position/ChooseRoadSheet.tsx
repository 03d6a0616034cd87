import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoadPlate } from '@/components/reference/RoadPlate';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { Sheet } from '@/components/ui/Sheet';
import { type RoadRow, useChooseRoad } from '@/hooks/position/useChooseRoad';

/** The header, four rows and part of a fifth. */
const SHEET_HEIGHT = 460;

function RoadOptionCard({ row, onPress }: { row: RoadRow; onPress(): void }): ReactElement {
  return (
    <SelectableCard isSelected={row.matchLabel !== null} onPress={onPress}>
      <View style={styles.plate}>
        <RoadPlate road={row.link} />
      </View>
      <View style={styles.text}>
        <AppText variant='bodyStrong' isTabular>
          {row.reference}
        </AppText>
        <AppText variant='caption' color='textSecondary'>
          {row.details}
        </AppText>
      </View>
      <View style={styles.distance}>
        <AppText variant='bodyStrong' isTabular>
          {row.distance}
        </AppText>
        {row.matchLabel !== null && (
          <AppText variant='label' color='primary'>
            {row.matchLabel}
          </AppText>
        )}
      </View>
    </SelectableCard>
  );
}

export function ChooseRoadSheet(): ReactElement {
  const { t } = useTranslation();
  const { isOpen, rows, isPinned, handlePin, handleRelease, handleDismiss } = useChooseRoad();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('override.choose')}
      caption={t('override.caption')}
      fixedHeight={SHEET_HEIGHT}
      onDismiss={handleDismiss}
    >
      {isPinned && (
        <Button variant='tonal' label={t('override.releaseToAutomatic')} onPress={handleRelease} />
      )}
      {rows.map((row) => (
        <RoadOptionCard key={row.key} row={row} onPress={() => handlePin(row.link)} />
      ))}
      {rows.length === 0 && (
        <Banner
          tone='neutral'
          icon='trail-sign-outline'
          title={t('override.emptyTitle')}
          message={t('override.emptyMessage')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  plate: { minWidth: 55, alignItems: 'center' },
  distance: { minWidth: 40, alignItems: 'flex-end' },
});
