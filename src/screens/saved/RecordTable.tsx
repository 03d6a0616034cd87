import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { formatCoordinates, formatWgs84 } from '@/domain/geometry/formatCoordinates';
import { formatSequencePosition } from '@/domain/saved/describePosition';
import type { SavedReference } from '@/domain/saved/savedReference';
import { formatTimestamp } from '@/domain/text/formatTimestamp';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { useDescribePosition } from '@/hooks/saved/useDescribePosition';
import { selectSettings } from '@/store/slices/settingsSlice';
import { SPACING } from '@/theme/metrics';

function RecordRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color='textSecondary'>{label}</AppText>
      <AppText selectable variant='bodyStrong'>
        {value}
      </AppText>
    </View>
  );
}

/** The values that were recorded with `reference`, which the user cannot change. */
export function RecordTable({ reference }: { reference: SavedReference }): ReactElement {
  const { t } = useTranslation();
  const describePosition = useDescribePosition();
  const { coordinateFormat } = useAppSelector(selectSettings);
  const { point, road } = reference.position;
  const { accuracy } = describePosition(reference.position);
  return (
    <>
      <SectionLabel>{t('savedDetail.record')}</SectionLabel>
      <ListGroup>
        <RecordRow label={t('savedDetail.time')} value={formatTimestamp(reference.createdAt)} />
        <RecordRow label='WGS84' value={formatWgs84(point, coordinateFormat)} />
        <RecordRow label='UTM33' value={formatCoordinates(point, 'utm33')} />
        {accuracy !== null && <RecordRow label={t('savedDetail.accuracy')} value={accuracy} />}
        {road && (
          <RecordRow
            label={t('savedDetail.sequence')}
            value={`${formatSequencePosition(road)}@${road.sequenceId}`}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
