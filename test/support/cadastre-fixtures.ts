import { createBoxPolygon } from '@/domain/formats/polygon-geometry';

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
