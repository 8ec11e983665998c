import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, gradient, radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Icon, type IconName } from '@/ui/Icon';
import { ScalePressable } from '@/ui/ScalePressable';
import { useIsCompact } from '@/ui/use-is-compact';

const REGULAR_DIAMETER = 68;
const ICON_SIZE_RATIO = 0.42;

const VARIANTS = {
  accent: { fill: gradient, iconColor: 'onPrimary' },
  warning: { fill: [colors.warning, colors.warning], iconColor: 'background' },
  neutral: { fill: [colors.surfaceRaised, colors.surfaceRaised], iconColor: 'onSurface' },
} as const;

interface RoundControlProps {
  icon: IconName;
  label: string;
  variant: keyof typeof VARIANTS;
  onPress(): void;
}

export function RoundControl({ icon, label, variant, onPress }: RoundControlProps): ReactElement {
  const diameter = useIsCompact() ? sizes.button : REGULAR_DIAMETER;
  const { fill, iconColor } = VARIANTS[variant];
  return (
    <ScalePressable aria-label={label} style={styles.control} onPress={onPress}>
      <LinearGradient
        colors={fill}
        start={{ x: 1, y: 1 }}
        end={{ x: 0, y: 0 }}
        style={[
          styles.circle,
          variant === 'neutral' && styles.outlinedCircle,
          { width: diameter, height: diameter },
        ]}
      >
        <Icon name={icon} color={iconColor} size={Math.round(diameter * ICON_SIZE_RATIO)} />
      </LinearGradient>
      <AppText variant="caption" color="onSurfaceVariant" isFontScaleLimited>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, maxWidth: 112, alignItems: 'center', gap: spacing.xs },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  outlinedCircle: { borderWidth: sizes.border, borderColor: colors.outline },
});
