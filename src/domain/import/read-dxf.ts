import { groupBy } from '../collections';
import {
  decodeDxfAttributes,
  decodeDxfText,
  DXF_APPLICATION_NAME,
  EXTENDED_DATA_GROUPS,
} from '../formats/dxf-text';
import { computeBoundingBox } from '../geometry/bounding-box';
import { computeSignedArea } from '../geometry/planar';
import { chainSteps, mapInSteps, scaleSteps, type Steps } from '../steps';
import { getCodePageLabel } from './decode-text';
import { createEntityReader } from './dxf-geometry';
import {
  getNumber,
  getText,
  GROUP,
  parseDxfDocument,
  splitRecord,
  type DxfRecord,
} from './dxf-records';
import { convertToMetres } from './dxf-units';
import { resolveCrsName } from './file-crs';
import { joinLines } from './join-lines';
import {
  createFeature,
  listLayerParts,
  type GeometryPart,
  type SourceFeature,
  type SourceLayer,
  type Vertex,
} from './source-layer';

interface Entity {
  layerName: string;
  isHatch: boolean;
  /** Present where a Merestone export describes the entity. */
  attributes?: SourceFeature['attributes'];
  parts: GeometryPart[];
}

/** AutoCAD 2007, from which on a file is UTF-8 whatever its code page. */
const FIRST_UTF8_VERSION = 'AC1021';

/** `head` is the start of the file, in which the header is ASCII. */
export function findDxfEncoding(head: string): string | undefined {
  const version = /\$ACADVER\s+1\s+(\S+)/.exec(head)?.[1] ?? '';
  const codePage = /\$DWGCODEPAGE\s+3\s+((?:ansi|iso)\S+)/i.exec(head)?.[1];
  return codePage && version < FIRST_UTF8_VERSION ? getCodePageLabel(codePage) : undefined;
}

function readExportedAttributes(record: DxfRecord): Entity['attributes'] {
  const extendedData =
    record.values.includes(DXF_APPLICATION_NAME) &&
    splitRecord(record, EXTENDED_DATA_GROUPS.applicationName).find(
      ({ values }) => values[0] === DXF_APPLICATION_NAME,
    );
  return extendedData ? decodeDxfAttributes(extendedData.values.slice(1)) : undefined;
}

/** An export repeats each corner of an outline as a point, and its names as texts. */
function isExportedAnnotation({ layerName, attributes, parts }: Entity): boolean {
  return !attributes && (layerName === 'CORNER_POINTS' || parts.length === 0);
}

/** The same for two polygons with one exterior ring, whatever its start and direction. */
function getExteriorKey({ rings }: GeometryPart): string {
  const positions = rings[0].map(({ position }) => position);
  const measures = [...computeBoundingBox(positions), Math.abs(computeSignedArea(positions))];
  return measures.map((value) => value.toFixed(2)).join();
}

/** A filled plot is an outline and a hatch. The hatch is kept, because it also has the holes. */
function mergeHatches(features: SourceFeature[], hatches: SourceFeature[]): SourceFeature[] {
  const hatchKeys = new Set(listLayerParts({ features: hatches }).map(getExteriorKey));
  const isHatched = ({ parts }: SourceFeature): boolean =>
    parts.length === 1 &&
    parts[0].geometryType === 'polygon' &&
    hatchKeys.has(getExteriorKey(parts[0]));
  return hatches.length > 0
    ? features.filter((feature) => !isHatched(feature)).concat(hatches)
    : features;
}

function* listLayerFeatures(entities: readonly Entity[]): Steps<SourceFeature[]> {
  const features: SourceFeature[] = [];
  const hatches: SourceFeature[] = [];
  const openPaths: Vertex[][] = [];
  const isOpenPath = ({ geometryType, rings }: GeometryPart): boolean =>
    geometryType === 'line' && rings[0].length > 1;

  function addExportedEntity(attributes: SourceFeature['attributes'], parts: GeometryPart[]): void {
    const feature = createFeature(attributes, parts);
    const previousFeature = features.at(-1);
    const isHole =
      attributes.ring_type === 'hole' &&
      previousFeature?.attributes.name === attributes.name &&
      previousFeature?.parts[0]?.geometryType === 'polygon' &&
      feature.parts[0]?.geometryType === 'polygon';
    if (isHole) {
      previousFeature.parts[0].rings.push(feature.parts[0].rings[0]);
    } else {
      features.push(feature);
    }
  }

  function addEntity({ attributes, parts, isHatch }: Entity): void {
    if (attributes) {
      addExportedEntity(attributes, parts);
      return;
    }
    const otherParts = parts.filter((part) => !isOpenPath(part));
    parts.filter(isOpenPath).forEach(({ rings }) => openPaths.push(rings[0]));
    if (otherParts.length > 0 || parts.length === 0) {
      (isHatch ? hatches : features).push(createFeature({}, otherParts));
    }
  }

  yield* scaleSteps(mapInSteps(entities, addEntity), 0, 0.3);
  const joinedParts = yield* scaleSteps(joinLines(openPaths), 0.3, 0.9);
  const joinedFeatures = mapInSteps(joinedParts, (part) => createFeature({}, [part]));
  const allFeatures = features.concat(yield* scaleSteps(joinedFeatures, 0.9, 1));
  return mergeHatches(allFeatures, hatches);
}

function* readEntities(text: string): Steps<Entity[]> {
  const document = yield* scaleSteps(parseDxfDocument(text), 0, 0.5);
  const modelEntities = document.entities.filter(
    (record) => getNumber(record, GROUP.isInPaperSpace) !== 1,
  );
  const conversion = convertToMetres({ ...document, entities: modelEntities });
  const { blocksByName, entities } = yield* scaleSteps(conversion, 0.5, 0.7);
  const readEntity = createEntityReader(blocksByName);
  const reading = mapInSteps(entities, (record) => ({
    layerName: decodeDxfText(getText(record, GROUP.layer)) || '0',
    isHatch: record.type === 'HATCH',
    attributes: readExportedAttributes(record),
    parts: readEntity(record),
  }));
  return yield* scaleSteps(reading, 0.7, 1);
}

/** Reads the model space. Only a Merestone export declares its CRS. */
export function* readDxf(text: string): Steps<SourceLayer[]> {
  const entities = yield* scaleSteps(readEntities(text), 0, 0.7);
  const epsgCode = entities.find(({ attributes }) => attributes?.epsg)?.attributes?.epsg;
  const crs = epsgCode ? resolveCrsName(`EPSG:${epsgCode}`) : null;

  const shapeEntities = crs ? entities.filter((entity) => !isExportedAnnotation(entity)) : entities;
  const entitiesByLayer = groupBy(shapeEntities, ({ layerName }) => layerName);
  const featureSteps = chainSteps([...entitiesByLayer.values()], listLayerFeatures);
  const featuresByLayer = yield* scaleSteps(featureSteps, 0.7, 1);
  return [...entitiesByLayer.keys()].map((name, index) => ({
    name,
    crs,
    features: featuresByLayer[index],
  }));
}
