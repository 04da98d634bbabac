import { createCoordinateError } from './imported-shape';
import { createVertex, type Vertex } from './source-layer';

/** `Number` reads an empty text as 0. */
function parseValue(text = ''): number {
  return text.trim() === '' ? NaN : Number(text);
}

/** Reads the longitude, latitude and optional height of a KML tuple or a GPX point. */
export function parseVertex(values: readonly (string | undefined)[]): Vertex {
  const lon = parseValue(values[0]);
  const lat = parseValue(values[1]);
  const heightM = values[2] ? Number(values[2]) : 0;
  if (values.length > 3 || !Number.isFinite(lon + lat + heightM)) {
    throw createCoordinateError(values.join(','));
  }
  return createVertex([lon, lat], heightM);
}
