import type { Boundary } from '@/domain/geometry/boundary';
import { getLongitudeScale } from '@/domain/geometry/bounding-box';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { Parcel } from '@/domain/parcel/parcel';
import { listSharedPaths } from '@/domain/parcel/related-parcels';
import { listNeighbours } from '@/domain/shape/list-neighbours';
import { getHighlightedParts, type Highlight } from '../shape/highlight';
import type { MapLine, MapMarker } from './map-features';

export function createHighlightLines(boundary: Boundary, highlight: Highlight | null): MapLine[] {
  const { side } = getHighlightedParts(boundary, highlight);
  if (!side) {
    return [];
  }
  return [
    { id: 'side', points: [side.from, ...side.sides.map(({ to }) => to)], role: 'highlight' },
  ];
}

/** The middle of the longest segment of `paths`, which must not be empty. */
function findMarkerPoint(paths: LatLon[][]): LatLon {
  const segments = paths.flatMap((path) =>
    path.slice(1).map((to, index) => {
      const from = path[index];
      return {
        lengthDeg: Math.hypot(to.lat - from.lat, (to.lon - from.lon) * getLongitudeScale(to.lat)),
        midpoint: { lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 },
      };
    }),
  );
  return segments.sort((first, second) => second.lengthDeg - first.lengthDeg)[0].midpoint;
}

/** Each highlighted shared boundary, with the number of its row in the Neighbours tab. */
export function createNeighbourFeatures(
  parcel: Parcel,
  highlight: Highlight | null,
): { lines: MapLine[]; markers: MapMarker[] } {
  const lines: MapLine[] = [];
  const markers: MapMarker[] = [];
  if (highlight?.kind !== 'neighbours') {
    return { lines, markers };
  }
  listNeighbours(parcel).forEach(({ inspireId, sharedBoundary }, index) => {
    const isHighlighted = highlight.inspireId === undefined || highlight.inspireId === inspireId;
    const paths = isHighlighted && sharedBoundary ? listSharedPaths(parcel, sharedBoundary) : [];
    if (paths.length === 0) {
      return;
    }
    const id = `neighbour-${inspireId}`;
    paths.forEach((points, pathIndex) =>
      lines.push({ id: `${id}/${pathIndex}`, points, role: 'highlight' }),
    );
    markers.push({ id, kind: 'neighbour', point: findMarkerPoint(paths), text: String(index + 1) });
  });
  return { lines, markers };
}
