import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Svg } from 'react-native-svg';

import { RING_SIZE } from '../ring-geometry';

/** Draws SVG `children` in the ring's view box, scaled to `size` points, over earlier layers. */
export function RingLayer({ size, children }: { size: number; children: ReactNode }): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
