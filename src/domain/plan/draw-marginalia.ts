import type { Formatters } from '../format/formatters';
import { LENGTH_UNITS } from '../format/units';
import type { BoundingBox } from '../geometry/geometry-types';
import type { LengthUnit } from '../preferences';
import { createRectangleData, roundUnits } from './path-data';
import type { PlanElement, PlanStyle } from './plan';
import type { PlanFrame } from './plan-frame';
import { estimateTextWidth } from './text-metrics';

export interface MarginaliaOptions {
  lengthUnit: LengthUnit;
  formatLength: Formatters['formatLength'];
}

/** The north arrow or the scale bar, and the `[left, top, right, bottom]` that it covers. */
interface Marginal {
  box: BoundingBox;
  elements: PlanElement[];
}

/** The international symbol, which is not translated. */
const NORTH_SYMBOL = 'N';
const INSET = 4;
const PADDING = 4;
const MAX_BAR_FRACTION = 0.3;
const BAR_SEGMENT_COUNT = 5;

/** The greatest of 1, 2 or 5 times a power of ten that does not exceed `maxValue`. */
export function selectRoundValue(maxValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  return magnitude * ([5, 2].find((digit) => digit * magnitude <= maxValue) ?? 1);
}

function drawText(text: string, x: number, y: number, style: PlanStyle): PlanElement {
  const { fontSize, textColor: fill } = style;
  const position = { x: roundUnits(x), y: roundUnits(y) };
  return {
    type: 'text',
    text,
    attributes: { ...position, fontSize, fill, fontWeight: '600', textAnchor: 'middle' },
  };
}

function drawOutlinedPath(d: string, isSolid: boolean, style: PlanStyle): PlanElement {
  const fill = isSolid ? style.textColor : style.backgroundColor;
  return { type: 'path', attributes: { d, fill, stroke: style.textColor, strokeWidth: 0.6 } };
}

function addBackground({ box, elements }: Marginal, style: PlanStyle): Marginal {
  const [left, top, right, bottom] = box;
  const d = createRectangleData(left, top, right - left, bottom - top);
  const attributes = { d, fill: style.backgroundColor, fillOpacity: 0.9 };
  return { box, elements: [{ type: 'path', attributes }, ...elements] };
}

function drawNorthArrow(frame: PlanFrame, style: PlanStyle): Marginal {
  const { fontSize } = style;
  const x = frame.width - INSET - PADDING - fontSize / 2;
  const tipY = INSET + PADDING + fontSize + 1;
  const height = 2 * fontSize;
  const drawHalf = (sign: number): PlanElement =>
    drawOutlinedPath(
      `M${x} ${tipY}l${(sign * fontSize) / 2} ${height}L${x} ${tipY + 0.75 * height}Z`,
      sign < 0,
      style,
    );
  return {
    box: [x - fontSize / 2 - PADDING, INSET, frame.width - INSET, tipY + height + PADDING],
    elements: [drawText(NORTH_SYMBOL, x, tipY - 3, style), drawHalf(-1), drawHalf(1)],
  };
}

function drawScaleBar(frame: PlanFrame, options: MarginaliaOptions, style: PlanStyle): Marginal {
  const { fontSize } = style;
  const { factor } = LENGTH_UNITS[options.lengthUnit];
  const maxLengthM = frame.width * MAX_BAR_FRACTION * frame.metresPerUnit;
  const lengthM = selectRoundValue(maxLengthM / factor) * factor;
  const lengthText = options.formatLength(lengthM, 0);
  const textWidth = estimateTextWidth(lengthText, fontSize);

  const baselineY = frame.height - INSET - PADDING;
  const barHeight = fontSize / 2;
  const barTop = baselineY - 0.6 * fontSize;
  const barLeft = INSET + PADDING + fontSize;
  const barRight = barLeft + lengthM / frame.metresPerUnit;
  const segmentWidth = (barRight - barLeft) / BAR_SEGMENT_COUNT;
  const segments = Array.from({ length: BAR_SEGMENT_COUNT }, (_value, index) => {
    const d = createRectangleData(barLeft + index * segmentWidth, barTop, segmentWidth, barHeight);
    return drawOutlinedPath(d, index % 2 === 0, style);
  });
  return {
    box: [INSET, barTop - PADDING - 1, barRight + textWidth + 2 * PADDING, frame.height - INSET],
    elements: [
      drawText('0', barLeft - 0.7 * fontSize, baselineY, style),
      ...segments,
      drawText(lengthText, barRight + PADDING + textWidth / 2, baselineY, style),
    ],
  };
}

/** The north arrow and the scale bar, each on a background that keeps it legible over imagery. */
export function drawMarginalia(
  frame: PlanFrame,
  options: MarginaliaOptions,
  style: PlanStyle,
): Marginal[] {
  return [drawNorthArrow(frame, style), drawScaleBar(frame, options, style)].map((marginal) =>
    addBackground(marginal, style),
  );
}
