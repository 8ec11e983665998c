import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type ColorName, motion } from '@/theme/tokens';
import { Glow } from '@/ui/Glow';

import type { SessionState } from '../session-slice';
import { STATE_APPEARANCES } from '../state-appearances';

const GLOW_COLORS: ColorName[] = ['info', 'primary', 'warning', 'error'];

function GlowLayer({ color, isVisible }: { color: ColorName; isVisible: boolean }): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: motion.crossfadeMs }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      <Glow color={color} centerY="33%" />
    </Animated.View>
  );
}

/** Crossfades to the color of `state`. */
export function StateGlow({ state }: { state: SessionState }): ReactElement[] {
  return GLOW_COLORS.map((color) => (
    <GlowLayer key={color} color={color} isVisible={color === STATE_APPEARANCES[state].color} />
  ));
}
