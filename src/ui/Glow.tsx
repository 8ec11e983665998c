import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Ellipse, RadialGradient, Stop, Svg } from 'react-native-svg';

import { type ColorName, colors } from '@/theme/tokens';

interface GlowProps {
  color?: ColorName;
  /** Relative to the parent's height. */
  centerY?: `${number}%`;
}

/** A soft radial light behind a screen's content. */
export function Glow({ color = 'primary', centerY = '10%' }: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.canvas}>
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0.17} />
            <Stop offset={0.45} stopColor={colors[color]} stopOpacity={0.09} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx="50%" cy={centerY} rx="90%" ry="42%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG is drawn into a bitmap. A gradient survives enlarging, so a small one is enough.
  canvas: { width: '25%', height: '25%', transformOrigin: 'top left', transform: [{ scale: 4 }] },
});
