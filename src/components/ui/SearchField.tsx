import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';

import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <TextInput.Icon
      icon='close-circle'
      size={20}
      accessibilityLabel={t('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize='none'
      autoCorrect={false}
      returnKeyType='search'
      left={<TextInput.Icon aria-hidden icon='search-outline' size={20} />}
      right={value === '' ? undefined : clearButton}
    />
  );
}
