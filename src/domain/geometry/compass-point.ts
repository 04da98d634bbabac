const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** `bearingDeg` is clockwise from north, from 0 to 360. */
export function getCompassPoint(bearingDeg: number): CompassPoint {
  const pointCount = COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round((bearingDeg / 360) * pointCount) % pointCount];
}
