import type { ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

import { gradient } from '@/theme/tokens';

interface LevelGradientProps {
  id: string;
  bottomY: number;
  topY: number;
}

/** Defines the brand gradient inside an `Svg`, rising from `bottomY` to `topY`. */
export function LevelGradient({ id, bottomY, topY }: LevelGradientProps): ReactElement {
  return (
    <Defs>
      <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={bottomY} y2={topY}>
        {gradient.map((color, index) => (
          <Stop key={color} offset={index / (gradient.length - 1)} stopColor={color} />
        ))}
      </LinearGradient>
    </Defs>
  );
}
