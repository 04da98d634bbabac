import { sumBy } from '../collections';
import { LIMITS } from '../limits';
import { IMPORT_LIMITS } from './imported-shape';
import { countPartVertices, listLayerParts, type SourceLayer } from './source-layer';

export interface LayerSummary {
  name: string;
  outlineCount: number;
  lineCount: number;
  /** The separate points, which become one drawing. */
  pointCount: number;
  vertexCount: number;
}

export interface AttributeSummary {
  name: string;
  sampleValue: string;
}

/** Attributes are looked for in this many leading features of a layer. */
const SAMPLE_FEATURE_COUNT = 100;
const MAX_ATTRIBUTE_COUNT = 100;

function summarizeLayer(layer: SourceLayer): LayerSummary {
  const parts = listLayerParts(layer);
  return {
    name: layer.name,
    outlineCount: parts.filter(({ geometryType }) => geometryType === 'polygon').length,
    lineCount: parts.filter(({ geometryType }) => geometryType === 'line').length,
    pointCount: countPartVertices(parts.filter(({ geometryType }) => geometryType === 'points')),
    vertexCount: countPartVertices(parts),
  };
}

/** The layers between which the user can choose: none unless several named ones have geometry. */
export function summarizeLayers(layers: readonly SourceLayer[]): LayerSummary[] {
  const summaries = layers
    .filter(({ name }) => name !== '')
    .map(summarizeLayer)
    .filter(({ vertexCount }) => vertexCount > 0)
    .sort((first, second) => first.name.localeCompare(second.name));
  return summaries.length > 1 ? summaries : [];
}

export function areLayersWithinLimits(layers: readonly LayerSummary[]): boolean {
  const shapeCount = sumBy(
    layers,
    ({ outlineCount, lineCount, pointCount }) => outlineCount + lineCount + Math.min(pointCount, 1),
  );
  return (
    shapeCount <= IMPORT_LIMITS.shapeCount &&
    sumBy(layers, ({ vertexCount }) => vertexCount) <= IMPORT_LIMITS.pointCount &&
    layers.every(({ pointCount }) => pointCount <= LIMITS.drawingVertexCount)
  );
}

/** The attributes that can name a shape. */
export function summarizeAttributes(layers: readonly SourceLayer[]): AttributeSummary[] {
  const samplesByName = new Map<string, string>();
  const features = layers.flatMap((layer) => layer.features.slice(0, SAMPLE_FEATURE_COUNT));
  for (const [name, value] of features.flatMap(({ attributes }) => Object.entries(attributes))) {
    if (name && value && !samplesByName.has(name)) {
      samplesByName.set(name, value);
    }
  }
  return [...samplesByName]
    .slice(0, MAX_ATTRIBUTE_COUNT)
    .map(([name, sampleValue]) => ({ name, sampleValue }));
}
