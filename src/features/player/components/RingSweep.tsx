import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { type ColorName, colors } from '@/theme/tokens';

import { SEGMENT_PATHS, SEGMENT_STEP_DEG, SEGMENT_STROKE } from '../ring-geometry';
import { RingLayer } from './RingLayer';

const REVOLUTION_MS = 1600;
const SWEEP_PATHS = SEGMENT_PATHS.L.slice(12, 30);

/** A trail of segments that circles the ring. Reanimated stops it under Reduce Motion. */
export function RingSweep({ size, color }: { size: number; color: ColorName }): ReactElement {
  const angleDeg = useSharedValue(0);

  useEffect(() => {
    angleDeg.set(
      withRepeat(withTiming(360, { duration: REVOLUTION_MS, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(angleDeg);
  }, [angleDeg]);

  // Rotating by whole steps keeps the trail aligned with the ring's segments.
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${Math.round(angleDeg.get() / SEGMENT_STEP_DEG) * SEGMENT_STEP_DEG}deg` },
    ],
  }));

  return (
    <Animated.View testID="ring-sweep" style={[StyleSheet.absoluteFill, rotationStyle]}>
      <RingLayer size={size}>
        <G stroke={colors[color]} {...SEGMENT_STROKE}>
          {SWEEP_PATHS.map((path, index) => (
            <Path key={path} d={path} strokeOpacity={(index + 1) / SWEEP_PATHS.length} />
          ))}
        </G>
      </RingLayer>
    </Animated.View>
  );
}
