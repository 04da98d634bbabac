import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';
import { AppError } from '../errors/app-error';
import { abbreviateValue } from './imported-shape';
import { createCoordinateError, readGeoJson, type FeatureShapes } from './read-geojson';

const GPX_POINT_TAGS = ['wpt', 'rtept', 'trkpt'];

function listElements(document: Document, tagName: string): Element[] {
  return Array.from(document.getElementsByTagName(tagName));
}

/** The text of every coordinate tuple of a KML or GPX document, split into its values. */
function listCoordinateTuples(document: Document): string[][] {
  const kmlTuples = listElements(document, 'coordinates').flatMap(({ textContent }) =>
    (textContent?.match(/\S+/g) ?? []).map((tuple) => tuple.split(',')),
  );
  const gpxTuples = GPX_POINT_TAGS.flatMap((tagName) => listElements(document, tagName)).map(
    (point) => ['lon', 'lat'].map((name) => point.getAttribute(name) ?? ''),
  );
  return [...kmlTuples, ...gpxTuples];
}

function isValidTuple(values: string[]): boolean {
  const areNumbers = values.every((value) => value.trim() !== '' && !Number.isNaN(Number(value)));
  return areNumbers && (values.length === 2 || values.length === 3);
}

function convertToGeoJson(text: string): { geoJson: unknown; tuples: string[][] } {
  try {
    const parser = new DOMParser({ locator: false, onError: onErrorStopParsing });
    const document = parser.parseFromString(text, 'text/xml');
    // Google Earth accepts "lon, lat", which togeojson would read as two incomplete tuples.
    for (const element of listElements(document, 'coordinates')) {
      element.textContent = element.textContent?.replace(/,\s+/g, ',') ?? '';
    }
    const geoJson = document.documentElement?.localName === 'gpx' ? gpx(document) : kml(document);
    return { geoJson, tuples: listCoordinateTuples(document) };
  } catch (error) {
    throw new AppError('file-damaged', 'text is not valid KML or GPX', { cause: error });
  }
}

/** Reads KML or GPX. A malformed coordinate is refused, because togeojson would drop it. */
export function readXmlFeatures(text: string): FeatureShapes {
  const { geoJson, tuples } = convertToGeoJson(text);
  const invalidTuple = tuples.find((tuple) => !isValidTuple(tuple));
  if (invalidTuple) {
    throw createCoordinateError(abbreviateValue(invalidTuple.join(',')));
  }
  return readGeoJson(geoJson);
}
