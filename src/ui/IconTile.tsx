import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, sizes } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size: number;
  isAccented: boolean;
}

export function IconTile({ icon, size, isAccented }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, isAccented && styles.accentedTile, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color={isAccented ? 'primary' : 'onSurfaceVariant'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  accentedTile: {
    borderWidth: sizes.border,
    borderColor: applyOpacity('primary', 'border'),
    backgroundColor: applyOpacity('primary', 'fill'),
  },
});
