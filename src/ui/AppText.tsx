import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, colors, maxFontScales, typography } from '@/theme/tokens';

interface AppTextProps extends TextProps {
  variant: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  /** The container cannot grow with the system font size, so scaling is limited. */
  isFontScaleLimited?: boolean;
}

export function AppText({
  variant,
  color = 'onSurface',
  isCentered,
  isFontScaleLimited,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={isFontScaleLimited ? maxFontScales.limited : maxFontScales.wrapping}
      style={[typography[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
