import { type ReactElement, useId } from 'react';
import { G, Path, Svg } from 'react-native-svg';

import { brandMark } from '@/theme/brand-mark';
import { colors } from '@/theme/tokens';

import { LevelGradient } from './LevelGradient';

export function BrandMark({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  const { viewBoxSize, arcs, bars } = brandMark;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
      <LevelGradient id={gradientId} bottomY={viewBoxSize} topY={0} />
      <G fill="none" strokeLinecap="round">
        <Path d={arcs.path} stroke={`url(#${gradientId})`} strokeWidth={arcs.strokeWidth} />
        <Path d={bars.path} stroke={colors.onSurface} strokeWidth={bars.strokeWidth} />
      </G>
    </Svg>
  );
}
