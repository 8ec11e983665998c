import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors, radii, spacing } from '@/theme/tokens';

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Toggle({ label, isChecked, onChange }: ToggleProps): ReactElement {
  const trackColor = isChecked ? colors.primary : colors.track;
  // Android's track is thinner than its thumb. A pill behind it gives it the shape that iOS has.
  const pillStyle = Platform.OS !== 'ios' && [styles.pill, { backgroundColor: trackColor }];
  return (
    <View style={pillStyle}>
      <Switch
        aria-label={label}
        value={isChecked}
        color={colors.onSurface}
        thumbColor={colors.onSurface}
        trackColor={{ true: trackColor, false: trackColor }}
        ios_backgroundColor={colors.track}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { padding: spacing.xs, borderRadius: radii.round },
});
