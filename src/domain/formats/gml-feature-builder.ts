import type { Position, Ring } from '../geometry/geometry-types';
import { isSamePosition } from '../geometry/positions';
import { isCrsNameNorthingFirst, parseEpsgCode } from './crs-name';
import type { Feature, FeatureProperties } from './feature';
import { createMultiPolygon } from './polygon-geometry';

export type XmlAttributes = Partial<Record<string, string>>;

const SURFACE_ROOT_NAMES = new Set(['Polygon', 'Surface', 'MultiSurface', 'MultiPolygon']);

/** Any other element inside a surface, such as `Arc`, makes the geometry unsupported. */
const SURFACE_CONTENT_NAMES = new Set([
  ...SURFACE_ROOT_NAMES,
  'surfaceMember',
  'surfaceMembers',
  'polygonMember',
  'patches',
  'PolygonPatch',
  'exterior',
  'interior',
  'outerBoundaryIs',
  'innerBoundaryIs',
  'LinearRing',
  'Ring',
  'curveMember',
  'CompositeCurve',
  'Curve',
  'segments',
  'LineStringSegment',
  'LineString',
  'posList',
  'pos',
  'coordinates',
]);

/** Builds one feature from the elements inside a collection member, given by local name. */
export class GmlFeatureBuilder {
  private readonly properties: FeatureProperties = {};
  private readonly parts: Ring[][] = [];
  private epsgCode: number | null = null;
  private isAxisOrderSwapped = false;
  private dimensionCount = 2;
  /** The number of open elements of the current surface; 0 outside a surface. */
  private surfaceDepth = 0;
  private isGeometrySupported = true;

  openElement(name: string, attributes: XmlAttributes): void {
    if (this.surfaceDepth === 0 && !SURFACE_ROOT_NAMES.has(name)) {
      this.addProperty(name, attributes['xlink:title']);
      return;
    }
    this.surfaceDepth += 1;
    this.isGeometrySupported &&= SURFACE_CONTENT_NAMES.has(name) && !attributes['xlink:href'];
    this.readCrs(attributes);
    if (name === 'exterior' || name === 'outerBoundaryIs') {
      this.parts.push([]);
    } else if (name === 'LinearRing' || name === 'Ring') {
      this.parts.at(-1)?.push([]);
    }
  }

  closeElement(name: string, text: string): void {
    if (this.surfaceDepth === 0) {
      this.addProperty(name, text);
      return;
    }
    this.surfaceDepth -= 1;
    if (name === 'posList' || name === 'pos') {
      this.addPositions(text, this.dimensionCount);
    } else if (name === 'coordinates') {
      // GML 2 separates the values of a position with commas.
      this.addPositions(text.replaceAll(',', ' '), text.split(/\s/, 1)[0].split(',').length);
    }
  }

  buildFeature(): Feature {
    return {
      properties: this.properties,
      geometry: this.isGeometrySupported ? createMultiPolygon(this.parts) : null,
      epsgCode: this.epsgCode,
    };
  }

  /** Nested elements are flattened, and the first value of a repeated name is kept. */
  private addProperty(name: string, value: string | undefined): void {
    if (value) {
      this.properties[name] ??= value;
    }
  }

  private readCrs({ srsName, srsDimension }: XmlAttributes): void {
    if (srsName) {
      this.epsgCode = parseEpsgCode(srsName);
      this.isAxisOrderSwapped = isCrsNameNorthingFirst(srsName);
    }
    if (srsDimension) {
      this.dimensionCount = srsDimension === '3' ? 3 : 2;
    }
  }

  private addPositions(text: string, dimensionCount: number): void {
    if (text === '') {
      return;
    }
    const values = text.split(/\s+/).map(Number);
    if (
      dimensionCount < 2 ||
      values.length % dimensionCount !== 0 ||
      !values.every(Number.isFinite)
    ) {
      throw new Error(`posList must hold finite tuples of dimensionCount=${dimensionCount}`);
    }
    const ring = this.parts.at(-1)?.at(-1);
    for (let index = 0; index < values.length; index += dimensionCount) {
      const position: Position = this.isAxisOrderSwapped
        ? [values[index + 1], values[index]]
        : [values[index], values[index + 1]];
      // Each segment of a curve starts with the last position of the previous one.
      const previous = index === 0 ? ring?.at(-1) : undefined;
      if (!previous || !isSamePosition(previous, position)) {
        ring?.push(position);
      }
    }
  }
}
