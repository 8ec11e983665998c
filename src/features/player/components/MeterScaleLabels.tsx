import type { ReactElement } from 'react';
import { G, Text } from 'react-native-svg';

import { colors, fonts } from '@/theme/tokens';

import { LABELLED_SCALE_POINTS, SEGMENT_COUNT } from '../meter-scale';
import { CHANNELS, getRingPoint, getSegmentAngleDeg, SEGMENT_OUTER_RADIUS } from '../ring-geometry';

const OUTSIDE_RADIUS = SEGMENT_OUTER_RADIUS + 16;
const IN_GAP_RADIUS = SEGMENT_OUTER_RADIUS - 8;
const SMALL_RING_SCALE = 0.85;

const LABELS = [
  { text: 'dBFS', ...getRingPoint(0, IN_GAP_RADIUS) },
  { text: '0', ...getRingPoint(180, IN_GAP_RADIUS) },
  ...CHANNELS.flatMap((channel) =>
    LABELLED_SCALE_POINTS.map(({ dbfs, position }) => ({
      text: String(-dbfs),
      ...getRingPoint(getSegmentAngleDeg(channel, position * SEGMENT_COUNT - 0.5), OUTSIDE_RADIUS),
    })),
  ),
];

/** SVG content in the ring's view box. A small ring gets relatively larger text. */
export function MeterScaleLabels({ scale }: { scale: number }): ReactElement {
  const fontSize = scale < SMALL_RING_SCALE ? 13 : 10.5;
  return (
    <G fill={colors.onSurfaceVariant}>
      {LABELS.map(({ text, x, y }, index) => (
        <Text
          key={index}
          x={x}
          y={y + fontSize / 3}
          fontFamily={fonts.mono}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {text}
        </Text>
      ))}
    </G>
  );
}
