import { type ReactElement, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { colors, fonts, maxFontScales, radii, sizes, spacing, typography } from '@/theme/tokens';

import { AppText } from './AppText';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  isMonospaced?: boolean;
  isInvalid?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isMonospaced,
  isInvalid,
  containerStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText aria-hidden variant="caption" color="onSurfaceVariant" isFontScaleLimited>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxFontScales.limited}
        placeholderTextColor={colors.onSurfaceMuted}
        selectionColor={colors.primary}
        style={[
          styles.input,
          isMonospaced && styles.monospacedInput,
          isFocused && styles.focusedInput,
          isInvalid && styles.invalidInput,
          inputProps.readOnly && styles.readOnlyInput,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    fontFamily: fonts.regular,
    fontSize: typography.heading.fontSize,
  },
  monospacedInput: { fontFamily: fonts.mono },
  focusedInput: { borderColor: colors.primary },
  invalidInput: { borderColor: colors.error },
  readOnlyInput: {
    borderColor: colors.outline,
    backgroundColor: colors.background,
    color: colors.onSurfaceMuted,
  },
});
