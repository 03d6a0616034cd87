import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { isNumberedPerMunicipality } from '@/domain/reference/roadReference';
import { type ReferencePartKind, ROAD_CATEGORIES } from '@/domain/road/roadLink';
import { joinDetails } from '@/hooks/common/joinDetails';
import type { NumberFieldName } from '@/hooks/navigate/referenceSchema';
import type { ReferenceFields } from '@/hooks/navigate/useReferenceForm';
import { SPACING } from '@/theme/metrics';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/theme/typography';

import { MunicipalityField } from './MunicipalityField';

const PART_KINDS: ReferencePartKind[] = ['KD', 'SD'];

/** Holds five digits and the longest label. Under larger text, the fields wrap. */
const MIN_FIELD_WIDTH = 90;

interface NumberFieldProps {
  fields: ReferenceFields;
  name: NumberFieldName;
  nextName?: NumberFieldName;
}

function NumberField({ fields, name, nextName }: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <FormTextField
      control={fields.control}
      name={name}
      label={t(`referenceForm.${name}`)}
      keyboardType='number-pad'
      returnKeyType={nextName === undefined ? 'go' : 'next'}
      submitBehavior='submit'
      selectTextOnFocus
      onChangeText={(text) => fields.handleFieldChange(name, text)}
      onSubmitEditing={() => fields.handleReturnKey(nextName)}
      contentStyle={styles.digits}
      style={[styles.field, { minWidth: MIN_FIELD_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }]}
    />
  );
}

function PartFields({
  fields,
  partKind,
}: {
  fields: ReferenceFields;
  partKind: ReferencePartKind;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <View style={styles.partHeader}>
        <View style={styles.field}>
          <SegmentedControl
            label={t('referenceForm.partKind')}
            segments={PART_KINDS.map((value) => ({ value, label: t(`referenceForm.${value}`) }))}
            value={partKind}
            onChange={fields.handlePartKindChange}
          />
        </View>
        <IconButton
          icon='close'
          color='textSecondary'
          label={t('referenceForm.removePart')}
          onPress={() => fields.handlePartKindChange(null)}
        />
      </View>
      <View style={styles.row}>
        <NumberField fields={fields} name='partNumber' nextName='partMeter' />
        <NumberField fields={fields} name='partMeter' />
      </View>
    </>
  );
}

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

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.category}>
          <AppText variant='label' color='textSecondary'>
            {joinDetails([t('referenceForm.roadCategory'), t(`roadCategory.${roadCategory}`)])}
          </AppText>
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
          <NumberField fields={fields} name='section' nextName='subsection' />
          <NumberField fields={fields} name='subsection' nextName='meter' />
        </View>
        <View style={styles.row}>
          <NumberField
            fields={fields}
            name='meter'
            nextName={partKind === null ? undefined : 'partNumber'}
          />
        </View>
        {partKind !== null && <PartFields fields={fields} partKind={partKind} />}
      </Card>
      <ButtonRow>
        <Button
          isCompact
          variant='tonal'
          icon='locate'
          label={t('referenceForm.currentRoad')}
          isDisabled={!fields.canUseCurrentRoad}
          onPress={fields.handleUseCurrentRoad}
        />
        {partKind === null && (
          <Button
            isCompact
            variant='tonal'
            icon='add'
            label={t('referenceForm.addPart')}
            onPress={() => fields.handlePartKindChange('KD')}
          />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  category: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flex: 1 },
  digits: {
    paddingLeft: SPACING.md,
    paddingRight: 0,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 22,
  },
  partHeader: { flexDirection: 'row', alignItems: 'center' },
});
