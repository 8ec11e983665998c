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
import { G, Path, Svg } from 'react-native-svg';

import { useAppSelector } from '@/store/hooks';
import { type ColorName, colors } from '@/theme/tokens';

import { RING_VIEW_BOX, SEGMENT_PATHS, SEGMENT_STEP_DEG, SEGMENT_STROKE } from '../ring-geometry';

const REVOLUTION_MS = 1600;
const SWEEP_PATHS = SEGMENT_PATHS.L.slice(12, 30);

/** A trail of segments that circles the ring. Reanimated stops it under Reduce Motion. */
export function RingSweep({
  size,
  color,
}: {
  size: number;
  color: ColorName;
}): ReactElement | null {
  const isInterrupted = useAppSelector(({ session }) => session.isInterrupted);
  const angleDeg = useSharedValue(0);

  useEffect(() => {
    if (isInterrupted) return;
    angleDeg.set(0);
    angleDeg.set(
      withRepeat(withTiming(360, { duration: REVOLUTION_MS, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(angleDeg);
  }, [angleDeg, isInterrupted]);

  // Rotating by whole steps keeps the trail aligned with the ring's segments.
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${Math.round(angleDeg.get() / SEGMENT_STEP_DEG) * SEGMENT_STEP_DEG}deg` },
    ],
  }));

  if (isInterrupted) return null;
  return (
    <Animated.View testID="ring-sweep" style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg aria-hidden width={size} height={size} viewBox={RING_VIEW_BOX}>
        <G stroke={colors[color]} {...SEGMENT_STROKE}>
          {SWEEP_PATHS.map((path, index) => (
            <Path key={path} d={path} strokeOpacity={(index + 1) / SWEEP_PATHS.length} />
          ))}
        </G>
      </Svg>
    </Animated.View>
  );
}
