import { formatDecimal } from '../geodesy/format-coordinate';
import type { Position, Ring } from '../geometry/geometry-types';
import { DOCUMENT_PLAN_STYLE } from '../plan/plan';
import { splitIntoBatches, type FileEncoder } from './file-encoder';
import { markup, type Markup } from '../format/markup';
import {
  listShapeFeatures,
  POSITION_DECIMAL_COUNT,
  type FeatureGeometry,
  type ShapeFeature,
} from './shape-features';

/** Without a style, Google Earth fills a polygon with opaque white. */
function renderStyle(styleId: string, cssColor: string): Markup {
  // KML orders a colour as alpha, blue, green, red.
  const color = cssColor.replace(/#(..)(..)(..)/, '$3$2$1').toLowerCase();
  const lineStyle = markup`<LineStyle><color>ff${color}</color><width>2.5</width></LineStyle>`;
  const fillStyle = markup`<PolyStyle><color>1a${color}</color></PolyStyle>`;
  return markup`<Style id="${styleId}">${lineStyle}${fillStyle}</Style>`;
}

function renderCoordinates(positions: Position[]): Markup {
  const tuples = positions.map((position) =>
    position.map((value) => formatDecimal(value, POSITION_DECIMAL_COUNT)).join(','),
  );
  return markup`<coordinates>${tuples.join(' ')}</coordinates>`;
}

function renderPolygon(rings: Ring[]): Markup {
  const [exterior, ...holes] = rings.map(
    (ring) => markup`<LinearRing>${renderCoordinates(ring)}</LinearRing>`,
  );
  const innerBoundaries = holes.map((hole) => markup`<innerBoundaryIs>${hole}</innerBoundaryIs>`);
  return markup`<Polygon><outerBoundaryIs>${exterior}</outerBoundaryIs>${innerBoundaries}</Polygon>`;
}

function renderGeometry({ type, coordinates }: FeatureGeometry): Markup {
  switch (type) {
    case 'Point':
      return markup`<Point>${renderCoordinates([coordinates])}</Point>`;
    case 'LineString':
      return markup`<LineString><tessellate>1</tessellate>${renderCoordinates(coordinates)}</LineString>`;
    case 'Polygon':
      return renderPolygon(coordinates);
    case 'MultiPolygon':
      return markup`<MultiGeometry>${coordinates.map(renderPolygon)}</MultiGeometry>`;
  }
}

function renderPlacemark({ properties: { name, ...attributes }, geometry }: ShapeFeature): Markup {
  const data = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => markup`<Data name="${key}"><value>${value}</value></Data>`);
  return markup`<Placemark>
<name>${name}</name>
<styleUrl>#${attributes.type === 'parcel' ? 'parcel' : 'drawing'}</styleUrl>
<ExtendedData>${data}</ExtendedData>
${renderGeometry(geometry)}
</Placemark>
`;
}

/** KML 2.2. `@placemarkio/tokml` is not used because it writes no styles and no document name. */
export function createKmlEncoder(title: string): FileEncoder {
  return {
    header: markup`<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
<Document>
<name>${title}</name>
${renderStyle('parcel', DOCUMENT_PLAN_STYLE.parcelColor)}
${renderStyle('drawing', DOCUMENT_PLAN_STYLE.drawingColor)}
`.source,
    *encodeShape(shape) {
      for (const features of splitIntoBatches(listShapeFeatures(shape))) {
        yield markup`${features.map(renderPlacemark)}`.source;
      }
    },
    footer: '</Document>\n</kml>\n',
  };
}
