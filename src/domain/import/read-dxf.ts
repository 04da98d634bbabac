import {
  decodeDxfAttributes,
  decodeDxfText,
  DXF_APPLICATION_NAME,
  EXTENDED_DATA_GROUPS,
} from '../formats/dxf-text';
import { computePlanarDistance } from '../geometry/planar';
import { chainSteps, mapInSteps, scaleSteps, type Steps } from '../steps';
import { getCodePageLabel } from './decode-text';
import { createEntityReader, mapPartPositions } from './dxf-geometry';
import {
  getNumber,
  getText,
  GROUP,
  parseDxfDocument,
  splitRecord,
  type DxfRecord,
} from './dxf-records';
import { resolveCrsName } from './file-crs';
import { joinLines } from './join-lines';
import {
  createFeature,
  type GeometryPart,
  type SourceFeature,
  type SourceLayer,
  type Vertex,
} from './source-layer';

interface Entity {
  layerName: string;
  /** Present where a Merestone export describes the entity. */
  attributes?: SourceFeature['attributes'];
  parts: GeometryPart[];
}

/** AutoCAD 2007, from which on a file is UTF-8 whatever its code page. */
const FIRST_UTF8_VERSION = 'AC1021';
/** The usual side of a plan is longer than this in millimetres, and shorter in metres. */
const MIN_MEDIAN_SIDE_MM = 1500;
/** No grid has such values in metres. */
const MIN_GRID_VALUE_MM = 40_000_000;
const MILLIMETRES_PER_METRE = 1000;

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

/** Read as metres, a site plan in millimetres would be valid land, 1,000 times its size. */
function hasMillimetreValues(entities: readonly Entity[]): boolean {
  const paths = entities.flatMap(({ parts }) => parts).flatMap(({ rings }) => rings);
  const sideLengths = paths
    .filter((path) => path.length > 1)
    .map(([from, to]) => computePlanarDistance(from.position, to.position));
  const longSideCount = sideLengths.filter((length) => length > MIN_MEDIAN_SIDE_MM).length;
  return (
    longSideCount > sideLengths.length / 2 ||
    paths.every((path) => path.every(({ position }) => Math.abs(position[0]) > MIN_GRID_VALUE_MM))
  );
}

function convertToMetres(entity: Entity): Entity {
  const parts = mapPartPositions(entity.parts, ([x, y]) => [
    x / MILLIMETRES_PER_METRE,
    y / MILLIMETRES_PER_METRE,
  ]);
  return { ...entity, parts };
}

/** An export repeats each corner of an outline as a point, and its names as texts. */
function isExportedAnnotation({ layerName, attributes, parts }: Entity): boolean {
  return !attributes && (layerName === 'CORNER_POINTS' || parts.length === 0);
}

function* listLayerFeatures(entities: readonly Entity[]): Steps<SourceFeature[]> {
  const features: SourceFeature[] = [];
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

  function addEntity({ attributes, parts }: Entity): void {
    if (attributes) {
      addExportedEntity(attributes, parts);
      return;
    }
    const otherParts = parts.filter((part) => !isOpenPath(part));
    parts.filter(isOpenPath).forEach(({ rings }) => openPaths.push(rings[0]));
    if (otherParts.length > 0 || parts.length === 0) {
      features.push(createFeature({}, otherParts));
    }
  }

  yield* scaleSteps(mapInSteps(entities, addEntity), 0, 0.3);
  const joinedParts = yield* scaleSteps(joinLines(openPaths), 0.3, 0.9);
  const joinedFeatures = mapInSteps(joinedParts, (part) => createFeature({}, [part]));
  return features.concat(yield* scaleSteps(joinedFeatures, 0.9, 1));
}

function* readEntities(text: string): Steps<Entity[]> {
  const document = yield* scaleSteps(parseDxfDocument(text), 0, 0.6);
  const readEntity = createEntityReader(document.blocksByName);
  const reading = mapInSteps(document.entities, (record): Entity[] => {
    if (getNumber(record, GROUP.isInPaperSpace) === 1) {
      return [];
    }
    const layerName = decodeDxfText(getText(record, GROUP.layer)) || '0';
    return [{ layerName, attributes: readExportedAttributes(record), parts: readEntity(record) }];
  });
  const entities = (yield* scaleSteps(reading, 0.6, 0.9)).flat();
  return document.declaresMillimetres && hasMillimetreValues(entities)
    ? yield* scaleSteps(mapInSteps(entities, convertToMetres), 0.9, 1)
    : entities;
}

/** Reads the model space. Only a Merestone export declares its CRS. */
export function* readDxf(text: string): Steps<SourceLayer[]> {
  const entities = yield* scaleSteps(readEntities(text), 0, 0.7);
  const epsgCode = entities.find(({ attributes }) => attributes?.epsg)?.attributes?.epsg;
  const crs = epsgCode ? resolveCrsName(`EPSG:${epsgCode}`) : null;

  const entitiesByLayer = new Map<string, Entity[]>();
  for (const entity of crs ? entities.filter((other) => !isExportedAnnotation(other)) : entities) {
    const layerEntities = entitiesByLayer.get(entity.layerName) ?? [];
    layerEntities.push(entity);
    entitiesByLayer.set(entity.layerName, layerEntities);
  }
  const featureSteps = chainSteps([...entitiesByLayer.values()], listLayerFeatures);
  const featuresByLayer = yield* scaleSteps(featureSteps, 0.7, 1);
  return [...entitiesByLayer.keys()].map((name, index) => ({
    name,
    crs,
    features: featuresByLayer[index],
  }));
}
