export const SEGMENT_COUNT = 36;
export const FLOOR_DBFS = -60;

/** The scale is linear between these points. `position` is a fraction of the arc. */
const SCALE_POINTS = [
  { dbfs: FLOOR_DBFS, position: 0 },
  { dbfs: -36, position: 0.2 },
  { dbfs: -24, position: 0.38 },
  { dbfs: -12, position: 0.62 },
  { dbfs: -6, position: 0.8 },
  { dbfs: 0, position: 1 },
];

export const LABELLED_SCALE_POINTS = SCALE_POINTS.slice(1, -1);

/** The widest value that the readout has room for. */
const MAX_DISPLAYED_DB = 99.9;

export function countLitSegments(dbfs: number): number {
  'worklet';
  const upperIndex = SCALE_POINTS.findIndex((point) => dbfs <= point.dbfs);
  if (upperIndex === -1) return SEGMENT_COUNT;
  if (upperIndex === 0) return 0;
  const lower = SCALE_POINTS[upperIndex - 1];
  const upper = SCALE_POINTS[upperIndex];
  const fraction = (dbfs - lower.dbfs) / (upper.dbfs - lower.dbfs);
  return Math.round(
    (lower.position + fraction * (upper.position - lower.position)) * SEGMENT_COUNT,
  );
}

export function formatDbfs(dbfs: number): string {
  if (dbfs === -Infinity) return '−∞';
  const magnitude = Math.min(Math.abs(dbfs), MAX_DISPLAYED_DB).toFixed(1);
  if (dbfs > 0) return `+${magnitude}`;
  return magnitude === '0.0' ? magnitude : `−${magnitude}`;
}
