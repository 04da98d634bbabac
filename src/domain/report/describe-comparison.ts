import {
  AREA_LABEL_KEYS,
  describeOffset,
  describeOffsetLocation,
  formatAreaBetween,
} from '../comparison/describe-offset';
import { getShadingPaint } from '../plan/draw-shapes';
import { DOCUMENT_PLAN_STYLE } from '../plan/plan';
import { formatAccuracy } from '../positioning/format-uncertainty';
import { getShapeName } from '../shape/shape';
import { createFigure } from './create-figures';
import { hasLongCornerTable } from './describe-corners';
import type { Report, ReportBlock, ReportComparison, ReportContext, ReportSection } from './report';
import { createTable, joinParts } from './table';

/** An abridged table keeps the largest offset, also where that is not at a major corner. */
function describeOffsets(
  { drawing, offsets, largestOffset }: ReportComparison,
  { t, formatters }: ReportContext,
  listsAllCorners: boolean,
): ReportBlock {
  const isAbridged = !listsAllCorners && hasLongCornerTable(drawing);
  const listedOffsets = isAbridged
    ? offsets.filter(
        (offset, index) => offset === largestOffset || drawing.boundary.corners[index].isMajor,
      )
    : offsets;
  const table = createTable(
    t('common.corners'),
    [
      {
        label: t('report.number'),
        weight: 2,
        formatCell: ({ cornerNumber, name }) => joinParts([String(cornerNumber), name]),
      },
      {
        label: t('report.offset'),
        weight: 5,
        formatCell: (offset) => describeOffset(offset, t, formatters),
      },
      {
        label: t('common.accuracy'),
        weight: 2,
        isNumeric: true,
        formatCell: ({ accuracyM }) =>
          accuracyM === undefined ? '–' : formatAccuracy(accuracyM, formatters),
      },
    ],
    listedOffsets,
  );
  const counts = { mainCount: listedOffsets.length, totalCount: offsets.length };
  return {
    type: 'tables',
    tables: [table],
    footnote:
      listedOffsets.length < offsets.length ? t('report.mainCornersNote', counts) : undefined,
  };
}

export function createComparisonSection(
  report: Report,
  comparison: ReportComparison,
  context: ReportContext,
  listsAllCorners = false,
): ReportSection {
  const { t, formatters } = context;
  const { drawing, parcel, largestOffset, areas } = comparison;
  const shadedAreas = Object.values(areas ?? {});
  const legend = shadedAreas.map((area) => ({
    text: t(AREA_LABEL_KEYS[area.placement]),
    value: formatAreaBetween(area, formatters),
    swatch: getShadingPaint(area.placement, DOCUMENT_PLAN_STYLE),
  }));
  const notes = [
    areas && comparison.isWithinAccuracy && t('comparison.allWithinAccuracy'),
    areas && t('comparison.areaHint'),
    t('comparison.notice'),
  ];
  return {
    startsPage: true,
    overline: t('report.comparison'),
    heading: `${getShapeName(drawing)} – ${getShapeName(parcel)}`,
    blocks: [
      {
        type: 'text',
        title: t('comparison.largestOffset'),
        text: joinParts([
          describeOffset(largestOffset, t, formatters),
          describeOffsetLocation(largestOffset, t),
        ]),
      },
      { type: 'plan', figure: createFigure(report, [drawing], context, { shadedAreas, legend }) },
      { type: 'footnote', text: notes.filter(Boolean).join(' ') },
      describeOffsets(comparison, context, listsAllCorners),
    ],
  };
}
