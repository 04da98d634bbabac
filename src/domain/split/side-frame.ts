import type { PlaneConverter } from '../geometry/local-converter';
import type { LatLon, Position } from '../geometry/geometry-types';

/** A plane in metres whose x axis runs along a side and whose y axis points to its left. */
export interface SideFrame {
  projectPoint(point: LatLon): Position;
  unprojectPosition(position: Position): LatLon;
}

export function createSideFrame(from: LatLon, to: LatLon, converter: PlaneConverter): SideFrame {
  const origin = converter.convertToGrid(from);
  const end = converter.convertToGrid(to);
  const angleRad = Math.atan2(end.northing - origin.northing, end.easting - origin.easting);
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);

  function projectPoint(point: LatLon): Position {
    const { easting, northing } = converter.convertToGrid(point);
    const eastM = easting - origin.easting;
    const northM = northing - origin.northing;
    return [eastM * cosine + northM * sine, northM * cosine - eastM * sine];
  }

  function convertToDegrees(x: number, y: number): LatLon {
    return converter.convertToWgs84({
      easting: origin.easting + x * cosine - y * sine,
      northing: origin.northing + x * sine + y * cosine,
    });
  }

  // A Helmert shift without heights is about 1 mm out after a round trip, which is 0.1 m² per
  // 100 m of dividing line. Subtracting that error makes the point project back exactly.
  function unprojectPosition([x, y]: Position): LatLon {
    const [roundTripX, roundTripY] = projectPoint(convertToDegrees(x, y));
    return convertToDegrees(x - (roundTripX - x), y - (roundTripY - y));
  }

  return { projectPoint, unprojectPosition };
}
