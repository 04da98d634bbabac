import { findCountryAtPoint } from '../country/find-country';
import { createDrawingDraft } from '../drawing/create-drawing-draft';
import { selectDrawingGrid } from '../drawing/load-drawing-converter';
import { MIN_CLOSED_POINT_COUNT } from '../drawing/measure-drawing';
import { abbreviateText } from '../format/abbreviate-text';
import {
  convertWithinGrid,
  loadGridConverter,
  type GridConverter,
  type ReadGridFile,
} from '../geodesy/grid-converter';
import type { Grid, GridReference } from '../geodesy/grids';
import { LIMITS } from '../limits';
import type { Drawing, DrawingPoint, ItemDraft } from '../project/entities';
import type { ReportProgress } from '../shape/load-shapes';
import { mapInSteps, runStepsWithProgress } from '../steps';
import type { ImportedPoint, ImportedShape } from './imported-shape';

interface DraftOptions {
  /** The name of a shape that has none in the file. */
  defaultName: string;
  /** Used for each shape that can be in it. */
  preferredGrid: Grid | null;
  /** What the points of a point list become. */
  pointListType: ImportedShape['geometryType'];
}

/** The options of the zone picker: empty when the file leaves no choice. */
export function listSelectableGrids(shapes: readonly ImportedShape[]): Grid[] {
  const hasSeveralZones = ({ grids }: ImportedShape): boolean =>
    grids.some((grid) => grid.epsgCode !== grids[0].epsgCode);
  return [...new Set(shapes.filter(hasSeveralZones).flatMap(({ grids }) => grids))];
}

/** Undefined for a shape in degrees. */
export function findShapeGrid(
  { grids }: ImportedShape,
  preferredGrid: Grid | null,
): Grid | undefined {
  return grids.find((grid) => grid === preferredGrid) ?? grids[0];
}

/** An EPSG code in a file can belong to several countries, so the shape's position decides. */
async function loadShapeConverter(
  { grids, points: [firstPoint] }: ImportedShape,
  epsgCode: number,
  readGridFile: ReadGridFile,
): Promise<GridConverter> {
  const converters = await Promise.all(
    grids
      .filter((grid) => grid.epsgCode === epsgCode)
      .map(({ countryCode }) => loadGridConverter(countryCode, epsgCode, readGridFile)),
  );
  const isInOwnCountry = ({ grid, convertToWgs84 }: GridConverter): boolean => {
    const point =
      'easting' in firstPoint ? convertWithinGrid(() => convertToWgs84(firstPoint)) : null;
    return point !== null && findCountryAtPoint(point) === grid.countryCode;
  };
  return converters.find(isInOwnCountry) ?? converters[0];
}

/** Keeping the file's grid shows the user the values that the file has. */
function selectDraftGrid(fileGrid: Grid | undefined, points: DrawingPoint[]): GridReference | null {
  const localGrid = selectDrawingGrid(points);
  const isInOtherCountry = localGrid !== null && localGrid.countryCode !== fileGrid?.countryCode;
  return !fileGrid || fileGrid.isServedNationwide || isInOtherCountry
    ? localGrid
    : { countryCode: fileGrid.countryCode, epsgCode: fileGrid.epsgCode };
}

/** A repeated point would add a side of no length. */
function removeRepeatedPoints(points: DrawingPoint[], isClosed: boolean): DrawingPoint[] {
  const isSamePoint = (point: DrawingPoint, other: DrawingPoint | undefined): boolean =>
    point.lat === other?.lat && point.lon === other.lon;
  const distinctPoints = points.filter((point, index) => !isSamePoint(point, points[index - 1]));
  const repeatsStart = distinctPoints.length > 1 && isSamePoint(points[0], distinctPoints.at(-1));
  return isClosed && repeatsStart ? distinctPoints.slice(0, -1) : distinctPoints;
}

function convertPoint(point: ImportedPoint, converter: GridConverter | undefined): DrawingPoint {
  if ('lat' in point) {
    return point;
  }
  if (!converter) {
    throw new Error('shape has grid coordinates but no grid');
  }
  const { easting, northing, ...details } = point;
  return { ...converter.convertToWgs84({ easting, northing }), ...details };
}

async function createImportDraft(
  shape: ImportedShape,
  { preferredGrid, pointListType }: DraftOptions,
  readGridFile: ReadGridFile,
  reportProgress: ReportProgress,
): Promise<ItemDraft<Drawing>> {
  const fileGrid = findShapeGrid(shape, preferredGrid);
  const converter = fileGrid && (await loadShapeConverter(shape, fileGrid.epsgCode, readGridFile));
  const geometryType = shape.geometryType === 'points' ? pointListType : shape.geometryType;
  const rings: DrawingPoint[][] = [];
  for (const ring of [shape.points, ...shape.holes]) {
    const conversion = mapInSteps(ring, (point) => convertPoint(point, converter));
    const points = await runStepsWithProgress(conversion, reportProgress);
    rings.push(
      geometryType === 'points' ? points : removeRepeatedPoints(points, geometryType === 'polygon'),
    );
  }
  const [points, ...holes] = rings;
  const draft: ItemDraft<Drawing> = {
    kind: 'import',
    name: shape.name,
    points,
    holes: holes.filter((hole) => hole.length >= MIN_CLOSED_POINT_COUNT),
    closed: geometryType === 'polygon',
    connected: geometryType !== 'points' && points.length > 1,
    areaM2: null,
    grid: selectDraftGrid(converter?.grid, points),
  };
  // Only an outline has an area to measure.
  return draft.closed ? createDrawingDraft(draft, readGridFile) : draft;
}

/** Shapes without a name take that of their layer or the default, numbered where several do. */
function listDraftNames(shapes: readonly ImportedShape[], defaultName: string): string[] {
  const stems = shapes.map(({ name, layerName }) => (name ? null : layerName || defaultName));
  const countsByStem = new Map<string, number>();
  return stems.map((stem, index) => {
    if (stem === null) {
      return abbreviateText(shapes[index].name, LIMITS.projectNameLength);
    }
    const number = (countsByStem.get(stem) ?? 0) + 1;
    countsByStem.set(stem, number);
    const suffix = stems.indexOf(stem) === stems.lastIndexOf(stem) ? '' : ` ${number}`;
    return abbreviateText(stem, LIMITS.projectNameLength - suffix.length) + suffix;
  });
}

export async function createImportDrafts(
  shapes: readonly ImportedShape[],
  options: DraftOptions,
  readGridFile: ReadGridFile,
  reportProgress: ReportProgress = async () => undefined,
): Promise<ItemDraft<Drawing>[]> {
  const drafts: ItemDraft<Drawing>[] = [];
  for (const [index, name] of listDraftNames(shapes, options.defaultName).entries()) {
    const reportShapeProgress: ReportProgress = (fraction) =>
      reportProgress((index + fraction) / shapes.length);
    const shape = { ...shapes[index], name };
    drafts.push(await createImportDraft(shape, options, readGridFile, reportShapeProgress));
  }
  return drafts;
}
