import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LicenseNotice } from '@/components/license/LicenseNotice';
import { DataBadge } from '@/components/offline/DataBadge';
import { NoDataCountyOffer } from '@/components/offline/NoDataCountyOffer';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenState } from '@/components/ui/ScreenState';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { selectLocationAccess, selectPositionStatus } from '@/store/slices/positionSlice';
import { SPACING } from '@/theme/metrics';

import { AccuracyChip } from './AccuracyChip';
import { ChooseRoadSheet } from './ChooseRoadSheet';
import { LocationAccessState } from './LocationAccessState';
import { MapCard } from './MapCard';
import { MeasurementsCard } from './MeasurementsCard';
import { PositionActions } from './PositionActions';
import { ReferenceCard } from './ReferenceCard';

function PositionContent(): ReactElement {
  const { t } = useTranslation();
  const access = useAppSelector(selectLocationAccess);
  const isOutsideNorway = useAppSelector(
    (state) => selectPositionStatus(state) === 'outsideNorway',
  );

  if (access !== 'granted' && access !== 'undetermined')
    return <LocationAccessState access={access} />;
  if (isOutsideNorway) {
    return (
      <ScreenState
        icon='earth-outline'
        title={t('position.outsideTitle')}
        message={t('position.outsideMessage')}
      />
    );
  }
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.statusRow}>
          <DataBadge />
          <AccuracyChip />
        </View>
        <ReferenceCard />
        <NoDataCountyOffer />
        <LicenseNotice />
        <MapCard />
        <MeasurementsCard />
      </ScrollView>
      <PositionActions />
    </>
  );
}

/** Each part selects its own values from the store, so a fix renders only the parts it changes. */
export function PositionScreen(): ReactElement {
  return (
    <ScreenFrame edges={['top']}>
      <PositionContent />
      <ChooseRoadSheet />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
