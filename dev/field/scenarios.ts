import { createOutline } from '@/domain/geodesy/create-outline';
import type { ReadGridFile } from '@/domain/geodesy/grid-converter';
import { computeBoundary, type Corner } from '@/domain/geometry/boundary';
import { findNearestCorner, findNext } from '@/domain/navigation/corner-selection';
import { movePoint } from '@/domain/positioning/local-plane';
import { DEMO_PARCELS } from '../demo/demo-locations';
import { buildBritishSite } from '../demo/demo-sites';
import type { Simulation, WalkerPose } from './simulation';

/** Returns what differs from standing at `pose` with a good signal. */
type Scenario = (fieldCorners: Corner[], pose: WalkerPose) => Partial<Simulation>;

export const SCENARIOS: Record<string, Scenario> = {
  'Walk around the demo field': (corners) => ({
    waypoints: [movePoint(corners[0], { eastM: 6, northM: -20 }), ...corners],
  }),
  'Stand near corner 1': ([corner]) => ({
    waypoints: [movePoint(corner, { eastM: -1.5, northM: -2.6 })],
  }),
  'Stand at corner 1': ([corner]) => ({
    waypoints: [movePoint(corner, { eastM: -0.3, northM: -0.4 })],
  }),
  'Stand at the next corner': (corners, { point }) => ({
    waypoints: [findNext(corners, findNearestCorner(corners, point).number)],
  }),
  'Weak signal': () => ({ accuracyM: 22 }),
  'No compass on the next screen': () => ({ hasCompass: false }),
  'Lose the signal': () => ({ accuracyM: null }),
  'Deny location access': () => ({ access: 'denied' }),
};

export async function loadDemoFieldCorners(readGridFile: ReadGridFile): Promise<Corner[]> {
  const { countryCode, epsgCode: sourceEpsgCode, titles } = buildBritishSite();
  const [{ geometry }] = titles.filter((title) => title.inspireId === DEMO_PARCELS.field.inspireId);
  const outline = await createOutline({ countryCode, sourceEpsgCode, geometry }, readGridFile);
  return computeBoundary(outline).corners.filter((corner) => corner.isMajor);
}
