import { groupBy, sumBy } from '../collections';
import type { CountryCode } from '../country/country-code';
import { matchGridPoint } from '../geodesy/written-grid-values';
import { computeBoundingBox } from '../geometry/bounding-box';
import type { Grid } from '../geodesy/grids';
import { toGridPoint } from '../geometry/positions';
import { chainSteps, mapInSteps, type Steps } from '../steps';
import { hasUndecodedBytes } from './decode-text';
import { describePointFeature, getFeatureName } from './feature-names';
import { assertSupportedCrs, type FileCrs } from './file-crs';
import { isLocalPosition } from './grid-misfit';
import {
  assertImportPointLimit,
  createCoordinateError,
  type FileReading,
  type ImportedPoint,
  type ImportedShape,
} from './imported-shape';
import { inferCrs } from './infer-crs';
import {
  countPartVertices,
  listLayerParts,
  type GeometryPart,
  type SourceFeature,
  type SourceLayer,
  type Vertex,
} from './source-layer';

/** The layer that CAD programs draw on by default, whose name says nothing. */
const DEFAULT_CAD_LAYER = '0';

function listContainingGrids({ rings }: GeometryPart, { grids }: FileCrs): Grid[] {
  if (grids.length === 0) {
    return [];
  }
  const [west, south, east, north] = computeBoundingBox(
    rings.flat().map(({ position }) => position),
  );
  return grids.filter(
    (grid) =>
      !isLocalPosition([west, south], grid.countryCode) &&
      matchGridPoint({ easting: west, northing: south }, [grid]) &&
      matchGridPoint({ easting: east, northing: north }, [grid]),
  );
}

/** Keeps the coordinates of a part that is in one of the app's grids, and converts any other. */
function createShape(part: GeometryPart, crs: FileCrs): Omit<ImportedShape, 'name'> {
  const grids = listContainingGrids(part, crs);

  function createPoint({ position, details }: Vertex): ImportedPoint {
    const point =
      grids.length > 0
        ? matchGridPoint(toGridPoint(position), grids)?.point
        : crs.convertToDegrees?.(position);
    if (!point) {
      throw createCoordinateError(position.join(', '));
    }
    return Object.assign(point, details);
  }

  const [points, ...holes] = part.rings.map((ring) => ring.map(createPoint));
  return { geometryType: part.geometryType, points, holes, grids };
}

function nameShape(
  shape: Omit<ImportedShape, 'name'>,
  feature: SourceFeature,
  nameAttribute: string | null,
): ImportedShape {
  if (shape.geometryType !== 'points') {
    return { ...shape, name: getFeatureName(feature, nameAttribute) };
  }
  const { listName, details } = describePointFeature(feature, nameAttribute);
  return {
    ...shape,
    name: listName,
    points: shape.points.map((point) => ({ ...point, ...details })),
  };
}

/** Joins the points that share a name and grids, and puts them after the lines and polygons. */
function mergePointLists(shapes: readonly ImportedShape[]): ImportedShape[] {
  const pointShapes = shapes.filter(({ geometryType }) => geometryType === 'points');
  const groups = groupBy(pointShapes, ({ name, grids }) =>
    JSON.stringify([name, grids.map(({ epsgCode }) => epsgCode)]),
  );
  const pointLists = [...groups.values()].map((group) => ({
    ...group[0],
    points: group.flatMap(({ points }) => points),
  }));
  return [...shapes.filter(({ geometryType }) => geometryType !== 'points'), ...pointLists];
}

/** `nameAttribute` applies to the layers that have it. */
export function* readLayers(
  layers: readonly SourceLayer[],
  countryCode: CountryCode,
  nameAttribute: string | null,
): Steps<FileReading> {
  assertImportPointLimit(countPartVertices(layers.flatMap(listLayerParts)));
  const undeclaredParts = layers.filter(({ crs }) => !crs).flatMap(listLayerParts);
  const inferredCrs = inferCrs(undeclaredParts, countryCode);
  const isInInferredCrs = (part: GeometryPart): boolean =>
    inferredCrs.grids.length === 0 || listContainingGrids(part, inferredCrs).length > 0;
  let outsideFeatureCount = 0;

  function* readLayer({ name, crs, features }: SourceLayer): Steps<ImportedShape[]> {
    assertSupportedCrs(crs ?? inferredCrs);
    const hasAttribute = features.some(({ attributes }) =>
      Object.keys(attributes).some((attribute) => attribute === nameAttribute),
    );

    function readFeature(feature: SourceFeature): ImportedShape[] {
      const parts = crs ? feature.parts : feature.parts.filter(isInInferredCrs);
      outsideFeatureCount += feature.parts.length - parts.length;
      return parts
        .map((part) => createShape(part, crs ?? inferredCrs))
        .map((shape) => nameShape(shape, feature, hasAttribute ? nameAttribute : null));
    }

    const shapes = mergePointLists((yield* mapInSteps(features, readFeature, 1)).flat());
    const layerName = name === DEFAULT_CAD_LAYER || hasUndecodedBytes(name) ? '' : name;
    return shapes.map((shape) => ({ ...shape, layerName }));
  }

  const shapes = (yield* chainSteps(layers, readLayer)).flat();
  const allFeatures = layers.flatMap(({ features }) => features);
  const skippedFeatureCount = sumBy(allFeatures, ({ skippedCount }) => skippedCount);
  const crsName = layers.find((layer) => listLayerParts(layer).length > 0)?.crs?.name;
  return { shapes, crsName, skippedFeatureCount, outsideFeatureCount };
}
