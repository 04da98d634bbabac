import { findCountryAtPoint } from '../country/find-country';
import { createDrawingDraft } from '../drawing/create-drawing-draft';
import { abbreviateText } from '../format/abbreviate-text';
import {
  convertWithinGrid,
  loadGridConverter,
  type GridConverter,
  type ReadGridFile,
} from '../geodesy/grid-converter';
import type { Grid } from '../geodesy/grids';
import { LIMITS } from '../limits';
import type { Drawing, DrawingPoint, ItemDraft } from '../project/entities';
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

async function createImportDraft(
  shape: ImportedShape,
  { defaultName, preferredGrid, pointListType }: DraftOptions,
  readGridFile: ReadGridFile,
): Promise<ItemDraft<Drawing>> {
  const grid = findShapeGrid(shape, preferredGrid);
  const converter = grid && (await loadShapeConverter(shape, grid.epsgCode, readGridFile));

  function convertPoint(point: ImportedPoint): DrawingPoint {
    if ('lat' in point) {
      return point;
    }
    if (!converter) {
      throw new Error(`shape name="${shape.name}" has grid coordinates but no grid`);
    }
    return { ...converter.convertToWgs84(point), name: point.name };
  }

  const geometryType = shape.geometryType === 'points' ? pointListType : shape.geometryType;
  return createDrawingDraft(
    {
      kind: 'import',
      name: abbreviateText(shape.name || defaultName, LIMITS.projectNameLength),
      points: shape.points.map(convertPoint),
      holes: shape.holes.map((hole) => hole.map(convertPoint)),
      closed: geometryType === 'polygon',
      connected: geometryType !== 'points',
      // Keeping the file's grid shows the user the values that the file has.
      grid: grid?.isServedNationwide ? undefined : converter?.grid,
    },
    readGridFile,
  );
}

export function createImportDrafts(
  shapes: readonly ImportedShape[],
  options: DraftOptions,
  readGridFile: ReadGridFile,
): Promise<ItemDraft<Drawing>[]> {
  return Promise.all(shapes.map((shape) => createImportDraft(shape, options, readGridFile)));
}
