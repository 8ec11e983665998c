import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, radii, sizes } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  onPress(): void;
}

export function IconButton({ icon, label, color, onPress }: IconButtonProps): ReactElement {
  return (
    <ScalePressable aria-label={label} style={styles.button} onPress={onPress}>
      <Icon name={icon} color={color} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
});
