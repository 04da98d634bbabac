// Lengths are in points, with y downwards.
import { computeBoundingBox } from '@/domain/geometry/bounding-box';
import type { BoundingBox, Position } from '@/domain/geometry/geometry-types';
import {
  computeAngleRad,
  computeCrossProduct,
  computePlanarDistance,
} from '@/domain/geometry/planar';
import { interpolatePosition } from '@/domain/geometry/segment-projection';
import { measureText, measureTextWidth, type LabelFont } from './label-fonts';
import { padBox } from './plane-boxes';
import type { LabelKind } from './street-style';

export interface LabelContent {
  kind: LabelKind;
  text: string;
  font: LabelFont;
  /** Of two labels that conflict, the one with the lower rank stays. */
  rank: number;
}

/** Text on one straight baseline: a whole label, one of its lines, or one letter on a curve. */
export interface TextRun {
  text: string;
  center: Position;
  angleRad: number;
}

export interface Label {
  content: LabelContent;
  anchor: Position;
  runs: TextRun[];
  /** Together they cover the text and its halo. */
  collisionBoxes: BoundingBox[];
  box: BoundingBox;
}

export interface MeasuredLine {
  length: number;
  getPositionAt(distance: number): Position;
}

const PADDING = 2;
const NAME_MARGIN = 5;
const LINE_HEIGHT_EM = 1.15;
const MAX_LINE_CHARACTER_COUNT = 16;
/** Text is straight where the line stays this close to its chord. */
const MAX_STRAIGHT_OFFSET = 1.5;
/** The distance between the positions of a line that a curved baseline follows. */
const CURVE_STEP = 14;
const CURVED_LETTER_SPACING = 0.15;
const MAX_LETTER_TURN_RAD = 0.22;
const MAX_TOTAL_TURN_RAD = 1.3;

function createBox([x, y]: Position, halfWidth: number, halfHeight: number): BoundingBox {
  return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
}

function wrapText(text: string): string[] {
  if (text.length <= MAX_LINE_CHARACTER_COUNT) {
    return [text];
  }
  const lines = [''];
  for (const word of text.split(/(?<=[ /-])/)) {
    const line = lines[lines.length - 1];
    if (line !== '' && (line + word).trim().length > MAX_LINE_CHARACTER_COUNT) {
      lines.push(word);
    } else {
      lines[lines.length - 1] += word;
    }
  }
  return lines.map((line) => line.trim());
}

/** Horizontal text centred on `anchor`. */
export function layOutPointLabel(content: LabelContent, anchor: Position): Label {
  const { kind, text, font } = content;
  const margin = kind === 'houseNumber' ? 0 : NAME_MARGIN;
  const runs = wrapText(text).map((line, index, lines): TextRun => {
    const offsetY = (index - (lines.length - 1) / 2) * font.size * LINE_HEIGHT_EM;
    return { text: line, center: [anchor[0], anchor[1] + offsetY], angleRad: 0 };
  });
  const width = Math.max(...runs.map((run) => measureTextWidth(run.text, font)));
  const height = font.size * (1 + (runs.length - 1) * LINE_HEIGHT_EM);
  const box = createBox(anchor, width / 2 + PADDING + margin, height / 2 + margin);
  return { content, anchor, runs, collisionBoxes: [box], box };
}

export function measureLine(line: Position[]): MeasuredLine {
  const distances = [0];
  for (let index = 1; index < line.length; index++) {
    distances.push(distances[index - 1] + computePlanarDistance(line[index - 1], line[index]));
  }
  return {
    length: distances[line.length - 1],
    getPositionAt(distance) {
      let index = 1;
      while (index < line.length - 1 && distances[index] < distance) {
        index++;
      }
      const fraction =
        (distance - distances[index - 1]) / (distances[index] - distances[index - 1]);
      return interpolatePosition(line[index - 1], line[index], fraction);
    },
  };
}

/** Chaikin's corner cutting. The ends stay where they are. */
function roundCorners(line: Position[]): Position[] {
  const cuts: Position[] = [];
  for (let index = 1; index < line.length; index++) {
    const [from, to] = [line[index - 1], line[index]];
    cuts.push(interpolatePosition(from, to, 0.25), interpolatePosition(from, to, 0.75));
  }
  return [line[0], ...cuts, line[line.length - 1]];
}

/** Returns null where `baseline` bends too sharply to be read. */
function layOutLetters({ text, font }: LabelContent, baseline: MeasuredLine): TextRun[] | null {
  const { width, letters } = measureText(text, font);
  const runs: TextRun[] = [];
  let start = (baseline.length - width * font.size - letters.length * CURVED_LETTER_SPACING) / 2;
  let totalTurnRad = 0;
  for (const { letter, center, width: letterWidth } of letters) {
    const from = baseline.getPositionAt(start + (center - letterWidth / 2) * font.size);
    const to = baseline.getPositionAt(start + (center + letterWidth / 2) * font.size);
    const angleRad = computeAngleRad(from, to);
    const turnRad = Math.abs(angleRad - (runs.at(-1)?.angleRad ?? angleRad));
    totalTurnRad += turnRad;
    if (turnRad > MAX_LETTER_TURN_RAD || totalTurnRad > MAX_TOTAL_TURN_RAD) {
      return null;
    }
    runs.push({ text: letter, center: interpolatePosition(from, to, 0.5), angleRad });
    start += CURVED_LETTER_SPACING;
  }
  return runs;
}

/** Evenly spaced positions of `line` within `halfWidth` of `distance`, from left to right. */
function sampleBaseline(
  line: MeasuredLine,
  distance: number,
  halfWidth: number,
  maxStep: number,
): Position[] {
  const stepCount = Math.ceil((2 * halfWidth) / maxStep) + 1;
  const samples: Position[] = [];
  for (let step = 0; step <= stepCount; step++) {
    samples.push(line.getPositionAt(distance + halfWidth * ((2 * step) / stepCount - 1)));
  }
  return samples[stepCount][0] < samples[0][0] ? samples.reverse() : samples;
}

/** Upright text along `line`, centred `distance` from its start. Null where it does not fit. */
export function layOutLineLabel(
  content: LabelContent,
  line: MeasuredLine,
  distance: number,
): Label | null {
  const { text, font } = content;
  const halfWidth = measureTextWidth(text, font) / 2 + PADDING;
  if (distance < halfWidth || distance + halfWidth > line.length) {
    return null;
  }

  const halfHeight = font.size / 2 + PADDING;
  const samples = sampleBaseline(line, distance, halfWidth, halfHeight);
  const [start, end] = [samples[0], samples[samples.length - 1]];
  const chordLength = computePlanarDistance(start, end);
  const isStraight =
    chordLength > 2 * halfWidth - MAX_STRAIGHT_OFFSET &&
    samples.every(
      (sample) =>
        Math.abs(computeCrossProduct(start, end, sample)) < MAX_STRAIGHT_OFFSET * chordLength,
    );
  const anchor = line.getPositionAt(distance);
  const runs = isStraight
    ? [{ text, center: anchor, angleRad: computeAngleRad(start, end) }]
    : layOutLetters(
        content,
        measureLine(
          roundCorners(roundCorners(sampleBaseline(line, distance, halfWidth, CURVE_STEP))),
        ),
      );
  const collisionBoxes = samples
    .slice(1, -1)
    .map((sample) => createBox(sample, halfHeight, halfHeight));
  const box = padBox(computeBoundingBox(samples), halfHeight);
  return runs && { content, anchor, runs, collisionBoxes, box };
}
