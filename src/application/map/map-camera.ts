import type { CameraTarget, Padding } from '@/domain/map/viewport';

/** The map moves whenever this value changes, and otherwise stays where the user left it. */
export type MapCamera = CameraTarget & {
  /** The edges that other views cover. A bounding box also gets a margin for labels. */
  padding?: Partial<Padding>;
  /** Change it to return to an unchanged target. */
  revision?: number;
};
