import { doBoundingBoxesIntersect, isInBoundingBox } from '@/domain/geometry/bounding-box';
import type { BoundingBox, Position } from '@/domain/geometry/geometry-types';
import { joinLines } from './join-lines';
import { measureTextWidth } from './label-fonts';
import {
  layOutLineLabel,
  layOutPointLabel,
  measureLine,
  type Label,
  type LabelContent,
  type MeasuredLine,
} from './label-layout';
import {
  describeHouseNumber,
  describeLandmark,
  describeLocality,
  describeRoad,
  describeWaterway,
  HOUSE_NUMBER_MIN_ZOOM,
  type LabelRule,
} from './label-rules';
import type { StreetLayer, StreetTile, TileShape } from './street-source';

/** Lengths are in points from the north-west corner of the world. */
export interface LabelBlock {
  zoom: number;
  /** The width of a map tile. */
  tileWidth: number;
  box: BoundingBox;
}

export interface LabelCandidate {
  content: LabelContent;
  /** The possible placements, best first. They are laid out only until one fits. */
  alternatives: (() => Label | null)[];
}

const LINE_LABEL_SPACING = 280;
/** Fractions of a stretch of line, in order of preference. */
const LINE_LABEL_POSITIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];

/** A long line is divided into stretches, each with one label. */
function listStretchCandidates(
  content: LabelContent,
  line: MeasuredLine,
  blockBox: BoundingBox,
): LabelCandidate[] {
  const stretchCount = Math.max(1, Math.round(line.length / LINE_LABEL_SPACING));
  const stretchLength = line.length / stretchCount;
  const candidates: LabelCandidate[] = [];
  for (let stretchIndex = 0; stretchIndex < stretchCount; stretchIndex++) {
    const alternatives = LINE_LABEL_POSITIONS.map(
      (fraction) => (stretchIndex + fraction) * stretchLength,
    )
      .filter((distance) => isInBoundingBox(line.getPositionAt(distance), blockBox))
      .map((distance) => () => layOutLineLabel(content, line, distance));
    candidates.push({ content, alternatives });
  }
  return candidates;
}

/** The labels of `streetTile` that could be anchored in `block`, in order of rank. */
export function listLabelCandidates(
  { tile, listFeatures }: StreetTile,
  block: LabelBlock,
): LabelCandidate[] {
  const { zoom, tileWidth } = block;
  const width = tileWidth * 2 ** (zoom - tile.z);
  const projectPosition = ([x, y]: Position): Position => [
    (tile.x + x) * width,
    (tile.y + y) * width,
  ];
  const [left, top, right, bottom] = block.box.map((coordinate) => coordinate / width);
  const dataBox: BoundingBox = [left - tile.x, top - tile.y, right - tile.x, bottom - tile.y];
  const isInBlock = ({ box }: TileShape): boolean => doBoundingBoxesIntersect(box, dataBox);

  function listPointCandidates<Layer extends StreetLayer>(
    layer: Layer,
    describeFeature: LabelRule<Layer>,
  ): LabelCandidate[] {
    return listFeatures(layer)
      .filter(isInBlock)
      .flatMap(({ attributes, box: [x, y] }) => {
        const content = describeFeature(attributes, zoom);
        return content
          ? { content, alternatives: [() => layOutPointLabel(content, projectPosition([x, y]))] }
          : [];
      });
  }

  function listLineCandidates<Layer extends StreetLayer>(
    layer: Layer,
    describeFeature: LabelRule<Layer>,
  ): LabelCandidate[] {
    const groups = new Map<string, { content: LabelContent; shapes: TileShape[] }>();
    for (const feature of listFeatures(layer).filter(isInBlock)) {
      const content = describeFeature(feature.attributes, zoom);
      if (content) {
        const key = `${content.kind}/${content.text}`;
        groups.set(key, { content, shapes: [...(groups.get(key)?.shapes ?? []), feature] });
      }
    }
    return [...groups.values()].flatMap(({ content, shapes }) =>
      joinLines(shapes.flatMap((shape) => shape.decodePaths()))
        .map((line) => measureLine(line.map(projectPosition)))
        .filter((line) => line.length > measureTextWidth(content.text, content.font))
        .sort((first, second) => second.length - first.length)
        .flatMap((line) => listStretchCandidates(content, line, block.box)),
    );
  }

  return [
    ...listPointCandidates('localities', describeLocality),
    ...listLineCandidates('waterways', describeWaterway),
    ...listLineCandidates('roads', describeRoad),
    ...listPointCandidates('landmarks', describeLandmark),
    ...(zoom >= HOUSE_NUMBER_MIN_ZOOM
      ? listPointCandidates('houseNumbers', describeHouseNumber)
      : []),
  ].sort((first, second) => first.content.rank - second.content.rank);
}
