import { LOCATION_MAP_SIZE } from './location-map';
import { createLineData, createRectangleData, roundUnits } from './path-data';
import { type Paint, type Plan, type PlanElement, type PlanStyle } from './plan';
import { estimateTextWidth, truncateText } from './text-metrics';

export interface LegendEntry {
  text: string;
  /** Right-aligned. */
  value?: string;
  swatch?: Paint;
  isBold?: boolean;
}

interface LegendLayout {
  height: number;
  rowCount: number;
  rowHeight: number;
  columnWidth: number;
}

const PADDING = 6;
const COLUMN_GAP = 12;
const LEGEND_LEFT = PADDING + LOCATION_MAP_SIZE.width;
const MIN_COLUMN_WIDTH_EM = 16;
const MAX_COLUMN_WIDTH_EM = 34;
const ROW_HEIGHT_EM = 1.4;
/** Four CSS pixels. A WebView rounds an SVG to whole pixels, which would alter the printed scale. */
const HEIGHT_STEP = 3;

export function roundUpPrintedHeight(height: number): number {
  return HEIGHT_STEP * Math.ceil(height / HEIGHT_STEP);
}

/** Adds columns before it grows taller than the location map. */
export function layOutLegend(
  entryCount: number,
  planWidth: number,
  fontSize: number,
): LegendLayout {
  const rowHeight = ROW_HEIGHT_EM * fontSize;
  const availableWidth = planWidth - LEGEND_LEFT - PADDING;
  const maxColumnCount = Math.floor(availableWidth / (MIN_COLUMN_WIDTH_EM * fontSize));
  const preferredColumnCount = Math.ceil(
    entryCount / Math.floor(LOCATION_MAP_SIZE.height / rowHeight),
  );
  const columnCount = Math.max(Math.min(preferredColumnCount, maxColumnCount), 1);
  const rowCount = Math.ceil(entryCount / columnCount);
  return {
    height: roundUpPrintedHeight(
      Math.max(rowCount * rowHeight, LOCATION_MAP_SIZE.height) + 2 * PADDING,
    ),
    rowCount,
    rowHeight,
    columnWidth: Math.min(availableWidth / columnCount, MAX_COLUMN_WIDTH_EM * fontSize),
  };
}

function drawEntry(
  { text, value = '', swatch, isBold }: LegendEntry,
  { left, right, baseline }: Record<'left' | 'right' | 'baseline', number>,
  { fontSize, textColor }: PlanStyle,
): PlanElement[] {
  const font = {
    y: roundUnits(baseline),
    fontSize,
    fill: textColor,
    fontWeight: isBold ? '600' : '400',
  } as const;
  const textLeft = swatch ? left + 1.8 * fontSize : left;
  const textWidth = right - textLeft - estimateTextWidth(value, fontSize);
  const elements: PlanElement[] = [
    {
      type: 'text',
      text: truncateText(text, fontSize, textWidth),
      attributes: { ...font, x: roundUnits(textLeft), textAnchor: 'start' },
    },
    { type: 'text', text: value, attributes: { ...font, x: roundUnits(right), textAnchor: 'end' } },
  ];
  if (swatch) {
    const d = createRectangleData(left, baseline - 0.85 * fontSize, 1.4 * fontSize, fontSize);
    elements.push({
      type: 'path',
      attributes: { d, ...swatch, stroke: textColor, strokeWidth: 0.4 },
    });
  }
  return elements;
}

/** Adds a band below `plan` with the location map and the legend. It covers what reaches below the plan. */
export function appendLegend(
  plan: Plan,
  locationMap: Plan | null,
  entries: readonly LegendEntry[],
  style: PlanStyle,
): Plan {
  if (!locationMap && entries.length === 0) {
    return plan;
  }
  const layout = layOutLegend(entries.length, plan.width, style.fontSize);
  const { rowCount, rowHeight, columnWidth } = layout;
  const height = locationMap
    ? layout.height
    : roundUpPrintedHeight(rowCount * rowHeight + 2 * PADDING);
  const top = plan.height + PADDING;
  const elements: PlanElement[] = [
    ...plan.elements,
    {
      type: 'path',
      attributes: {
        d: createRectangleData(0, plan.height, plan.width, height),
        fill: style.backgroundColor,
      },
    },
    {
      type: 'path',
      attributes: {
        d: createLineData([
          [0, plan.height],
          [plan.width, plan.height],
        ]),
        fill: 'none',
        stroke: style.textColor,
        strokeWidth: 0.5,
      },
    },
    ...entries.flatMap((entry, index) => {
      const columnLeft =
        (locationMap ? LEGEND_LEFT : 0) + Math.floor(index / rowCount) * columnWidth;
      const baseline = top + (index % rowCount) * rowHeight + style.fontSize;
      return drawEntry(
        entry,
        { left: columnLeft + COLUMN_GAP, right: columnLeft + columnWidth, baseline },
        style,
      );
    }),
  ];
  if (locationMap) {
    elements.push({ type: 'inset', attributes: { x: PADDING, y: top }, plan: locationMap });
  }
  return { width: plan.width, height: plan.height + height, elements };
}
