import type { Steps } from '../steps';
import { DEGREES_CRS } from './file-crs';
import { IMPORT_LIMITS } from './imported-shape';
import { parseVertex } from './parse-vertex';
import { parseXml } from './parse-xml';
import {
  createFeature,
  createVertexCounter,
  type GeometryPart,
  type SourceFeature,
  type SourceLayer,
  type Vertex,
} from './source-layer';

/** Their coordinates are only the extent or the position of something that is not in the file. */
const SKIPPED_FEATURE_NAMES = ['GroundOverlay', 'PhotoOverlay', 'NetworkLink'];

export function* readKml(xml: string): Steps<SourceLayer> {
  const countVertices = createVertexCounter(IMPORT_LIMITS.pointCount);
  const features: SourceFeature[] = [];
  let attributes = new Map<string, string>();
  let dataName = '';
  let parts: GeometryPart[] = [];
  let rings: Vertex[][] = [];
  let vertices: Vertex[] = [];

  function parseCoordinates(text: string, isRing: boolean): Vertex[] {
    // Google Earth also accepts a space after each comma of a tuple.
    const tuples = text.replace(/,\s+/g, ',').match(/\S+/g) ?? [];
    countVertices(isRing ? Math.max(0, tuples.length - 1) : tuples.length);
    return tuples.map((tuple) => parseVertex(tuple.split(',')));
  }

  function finishPart(geometryType: GeometryPart['geometryType']): void {
    parts.push({ geometryType, rings: [vertices] });
    vertices = [];
  }

  function finishRing(parentName: string | undefined): void {
    if (parentName === 'outerBoundaryIs') {
      rings.unshift(vertices);
    } else if (parentName === 'innerBoundaryIs') {
      rings.push(vertices);
    } else {
      finishPart('polygon');
    }
    vertices = [];
  }

  function finishPolygon(): void {
    parts.push({ geometryType: 'polygon', rings });
    rings = [];
  }

  function closeElement(name: string, text: string, parentName: string | undefined): void {
    if (name === 'coordinates') {
      vertices = parseCoordinates(text, parentName === 'LinearRing');
    } else if (name === 'coord' && text !== '') {
      countVertices(1);
      vertices.push(parseVertex(text.split(/[\s,]+/)));
    } else if (name === 'Point') {
      finishPart('points');
    } else if (name === 'LineString' || name === 'Track') {
      finishPart('line');
    } else if (name === 'LinearRing') {
      finishRing(parentName);
    } else if (name === 'Polygon') {
      finishPolygon();
    } else if (name === 'name' && parentName === 'Placemark' && text !== '') {
      attributes.set(name, text);
    } else if (name === 'SimpleData' || (name === 'value' && parentName === 'Data')) {
      attributes.set(dataName, attributes.get(dataName) ?? text);
    } else if (name === 'Placemark') {
      features.push(createFeature(Object.fromEntries(attributes), parts));
    } else if (SKIPPED_FEATURE_NAMES.includes(name)) {
      features.push(createFeature({}, []));
    }
  }

  yield* parseXml(xml, {
    openElement(name, getAttributes) {
      if (name === 'Placemark') {
        attributes = new Map();
        parts = [];
        vertices = [];
      } else if (name === 'Data' || name === 'SimpleData') {
        dataName = getAttributes().name ?? '';
      }
    },
    closeElement,
  });
  return { name: '', crs: DEGREES_CRS, features };
}
