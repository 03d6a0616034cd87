import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { AppText } from '@/components/ui/AppText';
import type { NumberFieldName } from '@/hooks/forms/referenceSchema';
import type { ReferenceFields } from '@/hooks/navigate/useReferenceForm';
import { SPACING } from '@/theme/metrics';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/theme/typography';

/** Holds five digits and the longest label. Under larger text, the fields wrap. */
const MIN_WIDTH = 90;

interface NumberFieldProps {
  fields: ReferenceFields;
  name: NumberFieldName;
  /** The letters before this value in a written reference. */
  prefix?: string;
  nextName?: NumberFieldName;
}

export function NumberField({ fields, name, prefix, nextName }: NumberFieldProps): ReactElement {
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
      onSubmitEditing={() => (nextName ? fields.focusField(nextName) : fields.handleSubmit())}
      // Paper's own affix is hidden while the field is empty.
      render={(inputProps) => (
        <View style={styles.row}>
          <AppText
            aria-hidden
            variant='action'
            color='textSecondary'
            suppressHighlighting
            onPress={() => fields.focusField(name)}
            style={styles.prefix}
          >
            {prefix}
          </AppText>
          <TextInput {...inputProps} />
        </View>
      )}
      contentStyle={styles.digits}
      style={{ flex: 1, minWidth: MIN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  prefix: { paddingLeft: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  digits: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACING.xxs,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 22,
  },
});
