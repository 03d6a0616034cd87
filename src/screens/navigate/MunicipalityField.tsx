import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { formatMunicipality, searchMunicipalities } from '@/domain/reference/municipalitySearch';
import { useAppSelector } from '@/hooks/common/useAppStore';
import type { ReferenceFields } from '@/hooks/navigate/useReferenceForm';
import { selectMunicipalities } from '@/store/slices/roadDataSlice';
import { SPACING } from '@/theme/metrics';

const MAX_SUGGESTION_COUNT = 4;

export function MunicipalityField({ fields }: { fields: ReferenceFields }): ReactElement {
  const { t } = useTranslation();
  const municipalities = useAppSelector(selectMunicipalities);
  const text = useWatch({ control: fields.control, name: 'municipality' }).trim();
  const suggestions = searchMunicipalities(text, municipalities)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ number }) => formatMunicipality(number, municipalities));
  const isSuggesting = text !== '' && suggestions.length > 0 && !suggestions.includes(text);
  const handleChange = (newText: string): void => fields.handleFieldChange('municipality', newText);

  return (
    <>
      <FormTextField
        control={fields.control}
        name='municipality'
        label={t('referenceForm.municipality')}
        placeholder={t('referenceForm.anyMunicipality')}
        autoCapitalize='words'
        autoCorrect={false}
        returnKeyType='next'
        submitBehavior='submit'
        selectTextOnFocus
        onChangeText={handleChange}
        onSubmitEditing={() => fields.focusField('roadNumber')}
      />
      {isSuggesting && (
        <View style={styles.suggestions}>
          {suggestions.map((name) => (
            <Button
              key={name}
              isCompact
              variant='tonal'
              label={name}
              onPress={() => handleChange(name)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
