import { createStore } from 'zustand/vanilla';
import type { LocationAccess } from '@/application/field/field-ports';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { computeDirectionDeg, createOffset } from '@/domain/positioning/angles';
import { computeOffset, measureOffsetM, movePoint } from '@/domain/positioning/local-plane';
import { DEMO_PARCELS } from '../demo/demo-locations';

const WALKING_SPEED_MPS = 1.5;
/** Long enough for "Mark corner". */
const WAYPOINT_PAUSE_MS = 12_000;

export interface Simulation {
  /** The walker pauses at each waypoint and stays at the last one. */
  waypoints: LatLon[];
  startedAtMs: number;
  access: LocationAccess;
  /** Null delivers no fixes. */
  accuracyM: number | null;
  hasCompass: boolean;
}

export const DEFAULT_SIMULATION: Simulation = {
  waypoints: [DEMO_PARCELS.field.point],
  startedAtMs: 0,
  access: 'granted',
  accuracyM: 3,
  hasCompass: true,
};

/** Null selects the device's own sensors. */
export const simulationStore = createStore<{ simulation: Simulation | null }>(() => ({
  simulation: null,
}));

export interface WalkerPose {
  point: LatLon;
  headingDeg: number;
  speedMps: number;
}

export function computeWalkerPose(
  { waypoints, startedAtMs }: Simulation,
  timestampMs: number,
): WalkerPose {
  let pose: WalkerPose = { point: waypoints[0], headingDeg: 0, speedMps: 0 };
  let remainingMs = timestampMs - startedAtMs;
  for (const waypoint of waypoints.slice(1)) {
    remainingMs -= WAYPOINT_PAUSE_MS;
    if (remainingMs <= 0) {
      return pose;
    }
    const leg = computeOffset(pose.point, waypoint);
    const headingDeg = computeDirectionDeg(leg);
    const walkedM = (WALKING_SPEED_MPS * remainingMs) / 1000;
    if (walkedM < measureOffsetM(leg)) {
      const point = movePoint(pose.point, createOffset(headingDeg, walkedM));
      return { point, headingDeg, speedMps: WALKING_SPEED_MPS };
    }
    remainingMs -= (1000 * measureOffsetM(leg)) / WALKING_SPEED_MPS;
    pose = { point: waypoint, headingDeg, speedMps: 0 };
  }
  return pose;
}
