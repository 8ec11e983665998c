import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { useAppSelector } from '@/store/hooks';
import { colors } from '@/theme/tokens';

import { DISC_RADIUS, RING_SIZE, SEGMENT_PATHS, SEGMENT_STROKE } from '../ring-geometry';
import { RingLayer } from './RingLayer';
import { isConnectedState, isConnectingState, type SessionState } from '../session-slice';
import { STATE_APPEARANCES } from '../state-appearances';
import { LevelMeter } from './LevelMeter';
import { MeterScaleLabels } from './MeterScaleLabels';
import { RingSweep } from './RingSweep';
import { StateLabel } from './StateLabel';

const TRACK_PATH = [...SEGMENT_PATHS.L, ...SEGMENT_PATHS.R].join('');

/** The ring around the state label. It takes the height that the rest of Player leaves free. */
export function StateRing({ state }: { state: SessionState }): ReactElement {
  const [size, setSize] = useState(RING_SIZE);
  const isInterrupted = useAppSelector(({ session }) => session.isInterrupted);
  const isFailed = state === 'failed';
  const scale = size / RING_SIZE;
  return (
    <View
      style={[styles.container, isFailed && styles.failedContainer]}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <View style={[styles.ring, { width: size, height: size }]}>
        <RingLayer size={size}>
          <Circle
            cx={RING_SIZE / 2}
            cy={RING_SIZE / 2}
            r={DISC_RADIUS}
            fill={colors.background}
            fillOpacity={0.6}
            stroke={colors.outline}
          />
          <Path
            d={TRACK_PATH}
            stroke={isFailed ? colors.error : colors.onSurface}
            strokeOpacity={isFailed ? 0.24 : 0.11}
            {...SEGMENT_STROKE}
          />
          {isConnectedState(state) && <MeterScaleLabels scale={scale} />}
        </RingLayer>
        {isConnectedState(state) && <LevelMeter size={size} />}
        {isConnectingState(state) && !isInterrupted && (
          <RingSweep size={size} color={STATE_APPEARANCES[state].color} />
        )}
        <StateLabel state={state} scale={scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 200,
    maxHeight: 390,
    alignItems: 'center',
    justifyContent: 'center',
  },
  failedContainer: { minHeight: 170 },
  ring: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
