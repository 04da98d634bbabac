import { createBoxPolygon } from '@/domain/formats/polygon-geometry';
import { computeBoundingBox } from '@/domain/geometry/bounding-box';
import { createLocalConverter } from '@/domain/geometry/local-converter';
import { toGridPoint, toLonLatPosition } from '@/domain/geometry/positions';

export const TEST_PLANE = createLocalConverter({ lat: 60, lon: 10 });

/** A parcel without a national grid, from rings in the metres of `TEST_PLANE`. */
export function createPlaneParcel(inspireId, ringsInMetres) {
  const rings = ringsInMetres.map((ring) =>
    ring.map((position) => toLonLatPosition(TEST_PLANE.convertToWgs84(toGridPoint(position)))),
  );
  return {
    inspireId,
    boundingBox: computeBoundingBox(rings[0]),
    geometry: { type: 'MultiPolygon', coordinates: [rings] },
    nationalGeometry: null,
  };
}

export function createSquareRing([x, y], size) {
  return createBoxPolygon([x, y, x + size, y + size]).coordinates[0];
}

export function createCircleRing([x, y], radius, vertexCount) {
  return Array.from({ length: vertexCount + 1 }, (_, index) => {
    const angleRad = (2 * Math.PI * (index % vertexCount)) / vertexCount;
    return [x + radius * Math.cos(angleRad), y + radius * Math.sin(angleRad)].map((value) =>
      Number(value.toPrecision(10)),
    );
  });
}

/** Each of `features` is `[properties, ring]`. */
export function createGeoJson(features, members = {}) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map(([properties, ring]) => ({
      type: 'Feature',
      properties,
      geometry: { type: 'Polygon', coordinates: [ring] },
    })),
    ...members,
  });
}

export function createGmlPolygon(srsName, ring) {
  const posList = `<gml:posList>${ring.flat().join(' ')}</gml:posList>`;
  return `<gml:Polygon srsName="${srsName}"><gml:exterior><gml:LinearRing>${posList}</gml:LinearRing></gml:exterior></gml:Polygon>`;
}

/** Turns the sides of a `createGmlPolygon` result into circular arcs. */
export function convertSidesToArcs(gmlPolygon) {
  return gmlPolygon
    .replace(
      '<gml:LinearRing>',
      '<gml:Ring><gml:curveMember><gml:Curve><gml:segments><gml:ArcString>',
    )
    .replace(
      '</gml:LinearRing>',
      '</gml:ArcString></gml:segments></gml:Curve></gml:curveMember></gml:Ring>',
    );
}

/** Each of `features` is `[properties, geometryXml]`. */
export function createGml(features) {
  const members = features.map(([properties, geometryXml]) => {
    const fields = Object.entries(properties).map(
      ([name, value]) => `<x:${name}>${value}</x:${name}>`,
    );
    return `<wfs:member><x:Parcel>${fields.join('')}<x:shape>${geometryXml}</x:shape></x:Parcel></wfs:member>`;
  });
  return `<wfs:FeatureCollection numberReturned="0">${members.join('')}</wfs:FeatureCollection>`;
}

/** A square near Inverness, and its degrees by the Helmert transformation, computed with PROJ. */
export const SCOTTISH_SQUARE = {
  gridRing: createSquareRing([266_000, 845_000], 100),
  serviceRing: [
    [-4.23623221, 57.47539073],
    [-4.23456606, 57.47542027],
    [-4.23462088, 57.47631784],
    [-4.23628707, 57.4762883],
    [-4.23623221, 57.47539073],
  ],
};
