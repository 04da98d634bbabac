import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';
import { AppError } from '../errors/app-error';
import { abbreviateValue } from './imported-shape';
import { createCoordinateError, readGeoJson, type FeatureShapes } from './read-geojson';

/** Bounds the memory of the DOM. It is one tag for every 10 bytes of the largest file. */
const MAX_TAG_COUNT = 500_000;

/** Google Earth accepts these prefixes without a declaration, and ArcGIS writes such files. */
const DEFAULT_NAMESPACES = {
  atom: 'http://www.w3.org/2005/Atom',
  gx: 'http://www.google.com/kml/ext/2.2',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};

const KML_ROOT_TAGS = ['kml', 'Document', 'Folder', 'Placemark'];
const GPX_POINT_TAGS = ['wpt', 'rtept', 'trkpt'];

function listElements(parent: Document | Element, ...tagNames: string[]): Element[] {
  return tagNames.flatMap((tagName) => Array.from(parent.getElementsByTagName(tagName)));
}

function listTokens({ textContent }: Element): string[] {
  return textContent?.match(/\S+/g) ?? [];
}

/** The text of every KML or GPX coordinate tuple in `parent`, split into its values. */
function listCoordinateTuples(parent: Document | Element): string[][] {
  return [
    ...listElements(parent, 'coordinates')
      .flatMap(listTokens)
      .map((tuple) => tuple.split(',')),
    ...listElements(parent, 'gx:coord').map(listTokens),
    ...listElements(parent, ...GPX_POINT_TAGS).map((point) =>
      ['lon', 'lat'].map((name) => point.getAttribute(name) ?? ''),
    ),
  ];
}

function isValidTuple(values: string[]): boolean {
  const areNumbers = values.every((value) => value.trim() !== '' && !Number.isNaN(Number(value)));
  return areNumbers && (values.length === 2 || values.length === 3);
}

/** togeojson drops a malformed tuple and a ring of under three vertices without an error. */
function assertValidCoordinates(document: Document): void {
  const invalidTuple = listCoordinateTuples(document).find((tuple) => !isValidTuple(tuple));
  if (invalidTuple) {
    throw createCoordinateError(abbreviateValue(invalidTuple.join(',')));
  }
  if (listElements(document, 'LinearRing').some((ring) => listCoordinateTuples(ring).length < 3)) {
    throw new AppError('outline-invalid', 'a LinearRing has fewer than 3 vertices');
  }
}

/** Rewrites the KML that Google Earth accepts and togeojson would misread. */
function normalizeKml(document: Document): void {
  // "lon, lat" would become two incomplete tuples.
  for (const element of listElements(document, 'coordinates')) {
    element.textContent = element.textContent?.replace(/,\s+/g, ',') ?? '';
  }
  // The first ring of a polygon would become its exterior, even if it is a hole.
  for (const element of listElements(document, 'innerBoundaryIs')) {
    element.parentNode?.appendChild(element);
  }
}

function runParser<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    throw new AppError('file-damaged', 'text is not valid KML or GPX', { cause: error });
  }
}

function parseXml(text: string): Document {
  if (text.split('<', MAX_TAG_COUNT + 1).length > MAX_TAG_COUNT) {
    throw new AppError('file-damaged', `text has more tags than limit=${MAX_TAG_COUNT}`);
  }
  const options = { locator: false, onError: onErrorStopParsing, xmlns: DEFAULT_NAMESPACES };
  return runParser(() => new DOMParser(options).parseFromString(text, 'text/xml'));
}

/** Reads KML or GPX. A GPX route or track segment of one point is counted as skipped. */
export function readXmlFeatures(text: string): FeatureShapes {
  const document = parseXml(text);
  const rootTag = document.documentElement?.tagName ?? '';
  if (rootTag !== 'gpx' && !KML_ROOT_TAGS.includes(rootTag)) {
    throw new AppError('import-format-unsupported', 'the root element is not one of KML or GPX');
  }
  normalizeKml(document);
  assertValidCoordinates(document);
  const { shapes, skippedFeatureCount } = readGeoJson(
    runParser(() => (rootTag === 'gpx' ? gpx(document) : kml(document))),
  );
  const singlePointPaths = listElements(document, 'rte', 'trkseg').filter(
    (path) => listElements(path, ...GPX_POINT_TAGS).length === 1,
  );
  return { shapes, skippedFeatureCount: skippedFeatureCount + singlePointPaths.length };
}
