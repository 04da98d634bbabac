import type { Steps } from '../steps';
import { DEGREES_CRS } from './file-crs';
import { IMPORT_LIMITS, type PointDetails } from './imported-shape';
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

function isPointElement(name: string | undefined): boolean {
  return name === 'trkpt' || name === 'rtept' || name === 'wpt';
}

/** Each route and track segment is a line, and each waypoint a point. */
export function* readGpx(xml: string): Steps<SourceLayer> {
  const countVertices = createVertexCounter(IMPORT_LIMITS.pointCount);
  const features: SourceFeature[] = [];
  let parts: GeometryPart[] = [];
  let vertices: Vertex[] = [];
  let details: PointDetails = {};
  let featureName: string | undefined;

  function finishPart(geometryType: GeometryPart['geometryType']): void {
    parts.push({ geometryType, rings: [vertices] });
    vertices = [];
  }

  function finishFeature(): void {
    features.push(createFeature({ name: featureName }, parts));
    parts = [];
    featureName = undefined;
  }

  function readPointElement(name: string, text: string): void {
    if (name === 'ele' && text !== '' && Number.isFinite(Number(text))) {
      details.heightM = Number(text);
    } else if (name === 'name' && text !== '') {
      details.name = text;
    }
  }

  yield* parseXml(xml, {
    openElement(name, getAttributes) {
      if (isPointElement(name)) {
        const { lon, lat } = getAttributes();
        countVertices(1);
        details = {};
        vertices.push({ position: parseVertex([lon, lat]).position, details });
      }
    },
    closeElement(name, text, parentName) {
      if (isPointElement(parentName)) {
        readPointElement(name, text);
      } else if (name === 'name' && (parentName === 'trk' || parentName === 'rte')) {
        featureName = text;
      } else if (name === 'trkseg') {
        finishPart('line');
      } else if (name === 'trk') {
        finishFeature();
      } else if (name === 'rte' || name === 'wpt') {
        finishPart(name === 'rte' ? 'line' : 'points');
        finishFeature();
      }
    },
  });
  return { name: '', crs: DEGREES_CRS, features };
}
