import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts, typography } from './tokens';

// Each weight is its own font family, so a bold `fontWeight` would select a system font on Android.
const paperFonts = configureFonts({
  config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
});

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: {
    ...paperFonts,
    headlineSmall: { ...paperFonts.headlineSmall, ...typography.title },
    labelLarge: { ...paperFonts.labelLarge, ...typography.heading },
    bodyLarge: { ...paperFonts.bodyLarge, ...typography.label },
  },
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    inversePrimary: colors.primary,
    background: colors.background,
    surface: colors.surface,
    surfaceDisabled: colors.surfaceRaised,
    inverseSurface: colors.surfaceRaised,
    inverseOnSurface: colors.onSurfaceVariant,
    onSurface: colors.onSurface,
    onSurfaceVariant: colors.onSurfaceVariant,
    onSurfaceDisabled: colors.onSurfaceMuted,
    outline: colors.outline,
    outlineVariant: colors.outline,
    error: colors.error,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surfaceRaised,
      level3: colors.surface,
      level4: colors.surfaceRaised,
      level5: colors.surfaceRaised,
    },
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background },
};
