import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type TextInput as NativeTextInput,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';
import { MAX_FONT_SCALE } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'style' | 'ref'> {
  label: string;
  /** Leaves the label to screen readers, where a placeholder and an icon explain the field. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  isPassword?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  isPassword,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const hasError = error !== undefined;

  const revealButton = (
    <TextInput.Icon
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      accessibilityLabel={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
      forceTextInputFocus={false}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant='label' color='textSecondary'>
          {label}
        </AppText>
      )}
      <TextInput
        mode='outlined'
        accessibilityLabel={label}
        error={hasError}
        secureTextEntry={isPassword && !isRevealed}
        right={isPassword ? revealButton : undefined}
        keyboardAppearance={palette.scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        outlineColor={palette.inset}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline && styles.multiline}
        style={[styles.input, hasError && styles.invalid]}
        {...inputProps}
      />
      {hasError && (
        <AppText role='alert' aria-live='polite' variant='caption' color='danger'>
          {error}
        </AppText>
      )}
      {!hasError && hint !== undefined && (
        <AppText variant='caption' color='textSecondary'>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: 6 },
  input: { fontSize: 16, backgroundColor: palette.inset },
  invalid: { backgroundColor: palette.dangerTint },
  outline: { borderRadius: RADIUS.md },
  multiline: { minHeight: 104, paddingTop: SPACING.lg, paddingBottom: SPACING.lg },
}));
