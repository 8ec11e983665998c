import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  icon: IconName;
  label: string;
  color: ColorName;
}

export function Badge({ icon, label, color }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 'fill') }]}>
      <Icon name={icon} color={color} size={14} />
      <AppText variant="captionStrong" color={color} isFontScaleLimited>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});
