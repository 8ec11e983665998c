import { type ReactElement, useEffect, useId } from 'react';
import {
  createAnimatedComponent,
  type DerivedValue,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { scheduleOnUI } from 'react-native-worklets';

import { useAppSelector } from '@/store/hooks';
import { colors } from '@/theme/tokens';
import { LevelGradient } from '@/ui/LevelGradient';

import { countLitSegments, FLOOR_DBFS } from '../meter-scale';
import {
  type Channel,
  CHANNELS,
  getRingPoint,
  getSegmentAngleDeg,
  SEGMENT_OUTER_RADIUS,
  SEGMENT_PATHS,
  SEGMENT_STROKE,
} from '../ring-geometry';
import { RingLayer } from './RingLayer';

const AnimatedPath = createAnimatedComponent(Path);

const RELEASE_DB_PER_SEC = 20;
const FIRST_WARNING_INDEX = countLitSegments(-6);
const GRADIENT_BOTTOM_Y = getRingPoint(0, SEGMENT_OUTER_RADIUS).y;
const GRADIENT_TOP_Y = getRingPoint(
  getSegmentAngleDeg('L', FIRST_WARNING_INDEX),
  SEGMENT_OUTER_RADIUS,
).y;
/** Draws nothing. An empty `d` would not replace the previous path. */
const EMPTY_PATH = 'M0 0';

/** Follows `peakDbfs` on the UI thread, with an instant attack and a linear release. */
function useLitSegmentCount(peakDbfs: number): DerivedValue<number> {
  const targetDbfs = Math.min(0, Math.max(FLOOR_DBFS, peakDbfs));
  const levelDbfs = useSharedValue(targetDbfs);
  useEffect(() => {
    scheduleOnUI(() => {
      const duration = ((levelDbfs.get() - targetDbfs) / RELEASE_DB_PER_SEC) * 1000;
      // The release is part of the reading, so Reduce Motion does not apply.
      const release = { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
      levelDbfs.set(duration > 0 ? withTiming(targetDbfs, release) : targetDbfs);
    });
  }, [levelDbfs, targetDbfs]);
  return useDerivedValue(() => countLitSegments(levelDbfs.get()));
}

function ChannelArc({
  channel,
  gradientUrl,
}: {
  channel: Channel;
  gradientUrl: string;
}): ReactElement {
  const peakDbfs = useAppSelector(({ session }) => session[`peak${channel}`]);
  const heldPeakDbfs = useAppSelector(({ session }) => session[`heldPeak${channel}`]);
  const litSegmentCount = useLitSegmentCount(peakDbfs);
  const paths = SEGMENT_PATHS[channel];

  const normalProps = useAnimatedProps(() => ({
    d: paths.slice(0, Math.min(litSegmentCount.get(), FIRST_WARNING_INDEX)).join('') || EMPTY_PATH,
  }));
  const warningProps = useAnimatedProps(() => ({
    d: paths.slice(FIRST_WARNING_INDEX, litSegmentCount.get()).join('') || EMPTY_PATH,
  }));

  const heldIndex = countLitSegments(heldPeakDbfs) - 1;
  const heldStroke = heldIndex < FIRST_WARNING_INDEX ? gradientUrl : colors.warning;
  return (
    <G {...SEGMENT_STROKE}>
      <AnimatedPath testID={`meter-${channel}`} animatedProps={normalProps} stroke={gradientUrl} />
      <AnimatedPath animatedProps={warningProps} stroke={colors.warning} />
      {heldIndex >= 0 && (
        <Path d={paths[heldIndex]} stroke={heldPeakDbfs > 0 ? colors.error : heldStroke} />
      )}
    </G>
  );
}

/** The lit segments of the ring: the left channel on the left arc, the right on the right. */
export function LevelMeter({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <RingLayer size={size}>
      <LevelGradient id={gradientId} bottomY={GRADIENT_BOTTOM_Y} topY={GRADIENT_TOP_Y} />
      {CHANNELS.map((channel) => (
        <ChannelArc key={channel} channel={channel} gradientUrl={`url(#${gradientId})`} />
      ))}
    </RingLayer>
  );
}
