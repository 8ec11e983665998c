import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { type ColorName, colors, radii } from '@/theme/tokens';

const STROKE_WIDTH = 4;
const ARM_LENGTH = 48;
const INSET = STROKE_WIDTH / 2;
const ARC_RADIUS = radii.panel - INSET;
const CORNER_PATH = `M${INSET} ${ARM_LENGTH}V${radii.panel}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${radii.panel} ${INSET}H${ARM_LENGTH}`;

interface ScanFrameProps {
  size: number;
  color: ColorName;
  children?: ReactNode;
}

/** Four corner brackets around centered `children`. */
export function ScanFrame({ size, color, children }: ScanFrameProps): ReactElement {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        {[0, 90, 180, 270].map((angleDeg) => (
          <Path
            key={angleDeg}
            d={CORNER_PATH}
            transform={`rotate(${angleDeg} ${size / 2} ${size / 2})`}
            fill="none"
            stroke={colors[color]}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
