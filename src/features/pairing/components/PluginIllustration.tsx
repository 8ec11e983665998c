import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Path, Rect, Svg, Text } from 'react-native-svg';

import { colors, fonts, radii, shadows } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { LevelGradient } from '@/ui/LevelGradient';
import { useIsCompact } from '@/ui/use-is-compact';

const WIDTH = 248;
const HEIGHT = 156;
const COMPACT_SCALE = 0.68;
const BAR_HEIGHTS = [8, 20, 34, 16, 42, 26, 12, 30, 20, 38, 10, 22, 6];

// Decoration that resembles a QR code. At 17 modules a side it is smaller than any real one.
const MODULE_COUNT = 17;
const FINDER_SIZE = 5;
const FINDER_OFFSET = MODULE_COUNT - FINDER_SIZE;
const MODULE_ROWS = [
  '      # ##       ',
  '       #  #      ',
  '      ## #       ',
  '        # #      ',
  '      # ##       ',
  '       #  #      ',
  '# ## # ## # ## # ',
  ' #  ##   #  #  ##',
  '## #  # ### ## # ',
  '  # ## #  #   # #',
  '# #  # ## ## ## #',
  '      #  #  #  # ',
  '       ## # ### #',
  '      #  ##   #  ',
  '      ## # ## # #',
  '        #  #  ## ',
  '      # ## ## # #',
];
const MODULES_PATH = MODULE_ROWS.flatMap((row, y) =>
  Array.from(row, (character, x) => (character === '#' ? `M${x} ${y}h1v1h-1z` : '')),
).join('');

function FinderPattern({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        x={0.4}
        y={0.4}
        width={4.2}
        height={4.2}
        rx={1}
        fill="none"
        stroke={colors.background}
        strokeWidth={0.8}
      />
      <Rect x={1.5} y={1.5} width={2} height={2} rx={0.5} />
    </G>
  );
}

/** The plugin's window, with its pairing code and a waveform. */
export function PluginIllustration(): ReactElement {
  const gradientId = useId();
  const scale = useIsCompact() ? COMPACT_SCALE : 1;
  return (
    <Card aria-hidden style={styles.window}>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <LevelGradient id={gradientId} bottomY={104} topY={56} />
        {[16, 29, 42].map((x) => (
          <Circle key={x} cx={x} cy={17} r={3.5} fill={colors.outlineStrong} />
        ))}
        <Text
          x={WIDTH / 2}
          y={21}
          textAnchor="middle"
          fontFamily={fonts.medium}
          fontSize={11}
          fill={colors.onSurfaceMuted}
        >
          Master · VST3
        </Text>
        <Path d={`M0 34H${WIDTH}`} stroke={colors.outline} />

        <Rect x={16} y={50} width={90} height={90} rx={10} fill={colors.onSurface} />
        <G transform="translate(24 58) scale(4.35)" fill={colors.background}>
          <FinderPattern x={0} y={0} />
          <FinderPattern x={FINDER_OFFSET} y={0} />
          <FinderPattern x={0} y={FINDER_OFFSET} />
          <Path d={MODULES_PATH} />
        </G>

        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={122 + index * 8.7}
            y={78 - height / 2}
            width={5}
            height={height + 4}
            rx={2.5}
            fill={`url(#${gradientId})`}
          />
        ))}
        <Rect x={122} y={116} width={110} height={7} rx={3.5} fill={colors.outlineStrong} />
        <Rect x={122} y={130} width={68} height={7} rx={3.5} fill={colors.outline} />
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({
  window: {
    alignSelf: 'center',
    borderRadius: radii.field,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
});
