/** The ring's geometry in view-box units. Angles run clockwise from the bottom. */
import { SEGMENT_COUNT } from './meter-scale';

export type Channel = 'L' | 'R';
export const CHANNELS: Channel[] = ['L', 'R'];

export const RING_SIZE = 340;
export const DISC_RADIUS = 114;
export const SEGMENT_OUTER_RADIUS = 144;
export const SEGMENT_STEP_DEG = 4.5;
export const SEGMENT_STROKE = { strokeWidth: 5, strokeLinecap: 'round', fill: 'none' } as const;

const SEGMENT_INNER_RADIUS = 128;
/** Centers each channel's arc on its half of the circle. */
const FIRST_SEGMENT_DEG = (180 - (SEGMENT_COUNT - 1) * SEGMENT_STEP_DEG) / 2;

export function getRingPoint(angleDeg: number, radius: number): { x: number; y: number } {
  const angleRad = (angleDeg * Math.PI) / 180;
  return {
    x: RING_SIZE / 2 - radius * Math.sin(angleRad),
    y: RING_SIZE / 2 + radius * Math.cos(angleRad),
  };
}

export function getSegmentAngleDeg(channel: Channel, segmentIndex: number): number {
  const angleDeg = FIRST_SEGMENT_DEG + segmentIndex * SEGMENT_STEP_DEG;
  return channel === 'L' ? angleDeg : -angleDeg;
}

function createSegmentPaths(channel: Channel): string[] {
  return Array.from({ length: SEGMENT_COUNT }, (_, segmentIndex) => {
    const angleDeg = getSegmentAngleDeg(channel, segmentIndex);
    const inner = getRingPoint(angleDeg, SEGMENT_INNER_RADIUS);
    const outer = getRingPoint(angleDeg, SEGMENT_OUTER_RADIUS);
    return `M${inner.x.toFixed(2)} ${inner.y.toFixed(2)}L${outer.x.toFixed(2)} ${outer.y.toFixed(2)}`;
  });
}

/** One SVG path for each segment, from the bottom up. */
export const SEGMENT_PATHS: Record<Channel, string[]> = {
  L: createSegmentPaths('L'),
  R: createSegmentPaths('R'),
};
