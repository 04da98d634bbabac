import type { z } from 'zod';
import type { LatLon } from '../geometry/geometry-types';
import type { receiverSchema } from '../project/entities';

export type Receiver = z.infer<typeof receiverSchema>;

/** A point with the radius of its uncertainty, which is greater than 0. */
export interface MeasuredPoint extends LatLon {
  accuracyM: number;
}

/** One location reading, in ETRS89. Every timestamp is epoch milliseconds on the device clock. */
export interface Fix extends MeasuredPoint {
  timestampMs: number;
  /** Null when unknown. */
  speedMps: number | null;
  /** Direction of travel, clockwise from north. Null when unknown. */
  courseDeg: number | null;
  receiver: Receiver;
}

export interface AccelerationSample {
  timestampMs: number;
  /** Length of the acceleration vector, gravity included. */
  magnitudeG: number;
}

export interface HeadingSample {
  timestampMs: number;
  /** Device orientation, clockwise from north, from 0 to 360. */
  headingDeg: number;
}
