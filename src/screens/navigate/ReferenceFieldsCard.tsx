import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { isNumberedPerMunicipality } from '@/domain/reference/roadReference';
import { ROAD_CATEGORIES } from '@/domain/road/roadLink';
import type { ReferenceFields } from '@/hooks/navigate/useReferenceForm';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';

import { MunicipalityField } from './MunicipalityField';
import { NumberField } from './NumberField';

const PART_CHOICES = ['mainLine', 'KD', 'SD'] as const;

/** The values of a reference, in the order in which they are written. */
export function ReferenceFieldsCard({ fields }: { fields: ReferenceFields }): ReactElement {
  const { t } = useTranslation();
  const [roadCategory, phase, partKind] = useWatch({
    control: fields.control,
    name: ['roadCategory', 'phase', 'partKind'],
  });
  const categorySegments = ROAD_CATEGORIES.map((value) => ({
    value,
    label: `${value}${value === roadCategory ? phase : 'V'}`,
    accessibilityLabel: t(`roadCategory.${value}`),
  }));
  const partSegments = PART_CHOICES.map((value) => ({
    value,
    label: value === 'mainLine' ? '–' : value,
    accessibilityLabel: t(`referenceForm.${value}`),
  }));

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <AppText variant='heading' style={styles.title}>
            {t(`roadCategory.${roadCategory}`)}
          </AppText>
          {fields.canUseCurrentRoad && (
            <Button
              isCompact
              variant='plain'
              icon='locate'
              label={t('referenceForm.currentRoad')}
              onPress={fields.handleUseCurrentRoad}
              style={styles.currentRoad}
            />
          )}
        </View>
        <SegmentedControl
          label={t('referenceForm.roadCategory')}
          segments={categorySegments}
          value={roadCategory}
          onChange={fields.handleCategoryChange}
        />
      </View>
      {isNumberedPerMunicipality(roadCategory) && <MunicipalityField fields={fields} />}
      <View style={styles.row}>
        <NumberField fields={fields} name='roadNumber' nextName='section' />
        <NumberField fields={fields} name='section' prefix='S' nextName='subsection' />
        <NumberField fields={fields} name='subsection' prefix='D' nextName='meter' />
      </View>
      <View style={styles.row}>
        <NumberField
          fields={fields}
          name='meter'
          prefix='m'
          nextName={partKind === null ? undefined : 'partNumber'}
        />
        <View style={styles.part}>
          <AppText variant='label' color='textSecondary'>
            {t('referenceForm.partKind')}
          </AppText>
          <SegmentedControl
            label={t('referenceForm.partKind')}
            segments={partSegments}
            value={partKind ?? 'mainLine'}
            onChange={(value) => fields.handlePartKindChange(value === 'mainLine' ? null : value)}
          />
        </View>
      </View>
      {partKind !== null && (
        <View style={styles.row}>
          <NumberField fields={fields} name='partNumber' prefix={partKind} nextName='partMeter' />
          <NumberField fields={fields} name='partMeter' prefix='m' />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md, paddingTop: 0 },
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
  },
  title: { flexGrow: 1, paddingVertical: SPACING.sm },
  currentRoad: { paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  part: { minWidth: 3 * MIN_TARGET_SIZE + SPACING.lg, gap: 6 },
});
