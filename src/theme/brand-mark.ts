/** The mark as SVG paths in a square view box, for the app and for the icon generator. */
export const brandMark = {
  viewBoxSize: 64,
  arcs: { path: 'M24 6.2A27 27 0 0 0 24 57.8M40 6.2A27 27 0 0 1 40 57.8', strokeWidth: 6 },
  bars: { path: 'M22.5 27.5v9M32 20.5v23M41.5 25.5v13', strokeWidth: 5.5 },
};
