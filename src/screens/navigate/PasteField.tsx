import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { usePaste } from '@/hooks/common/usePaste';
import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface PasteFieldProps extends Omit<TextFieldProps, 'onChangeText'> {
  value: string;
  onChangeText(text: string, isPasted: boolean): void;
}

/** A text field with a button that pastes into it when it is empty, and otherwise clears it. */
export function PasteField({ value, onChangeText, ...fieldProps }: PasteFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const handlePaste = usePaste((text) => onChangeText(text, true));
  const isEmpty = value === '';
  return (
    <TextField
      value={value}
      onChangeText={(text) => onChangeText(text, false)}
      autoCorrect={false}
      autoComplete='off'
      returnKeyType='go'
      right={
        <TextInput.Icon
          icon={isEmpty ? 'clipboard-outline' : 'close-circle'}
          color={isEmpty ? palette.primary : palette.textSecondary}
          accessibilityLabel={t(isEmpty ? 'navigate.paste' : 'navigate.clear')}
          forceTextInputFocus={false}
          onPress={isEmpty ? handlePaste : () => onChangeText('', false)}
          style={styles.button}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
});
