export const BUFFER_SIZES_MS = [150, 300, 600] as const;
export type BufferMs = (typeof BUFFER_SIZES_MS)[number];
export const DEFAULT_BUFFER_MS: BufferMs = 300;

export const BUFFER_LABELS: Record<BufferMs, string> = { 150: 'Low', 300: 'Normal', 600: 'Safe' };
