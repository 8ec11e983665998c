import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { colors, maxFontScales, radii, sizes, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { usePressFeedback } from './use-press-feedback';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceRaised', content: 'onSurface' },
  destructive: { fill: 'error', content: 'background' },
} as const;

export interface PillButtonProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function PillButton({
  label,
  variant = 'primary',
  icon,
  isDisabled,
  style,
  onPress,
}: PillButtonProps): ReactElement {
  const { scaleStyle, pressHandlers } = usePressFeedback(onPress);
  const { fill, content } = VARIANTS[variant];
  return (
    <Animated.View style={[style, scaleStyle]}>
      <Button
        mode="contained"
        buttonColor={colors[fill]}
        textColor={colors[content]}
        icon={icon && (() => <Icon name={icon} color={content} size={20} />)}
        disabled={isDisabled}
        accessibilityLabel={label}
        maxFontSizeMultiplier={maxFontScales.limited}
        style={styles.button}
        contentStyle={styles.content}
        labelStyle={[styles.label, icon && styles.labelAfterIcon]}
        {...pressHandlers}
      >
        {label}
      </Button>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.round, borderWidth: sizes.border, borderColor: colors.outline },
  content: { minHeight: sizes.button - 2 * sizes.border },
  label: { marginHorizontal: spacing.md },
  // Paper's icon has a left margin of 16 and a right margin of −16.
  labelAfterIcon: { marginLeft: spacing.xxl, marginRight: spacing.lg },
});
