import { layOutLegend } from '../plan/plan-legend';
import type { PlanSize } from '../plan/plan';
import {
  findStandardScale,
  STANDARD_SCALES,
  type FrameSize,
  type PlanExtent,
} from '../plan/plan-frame';
import { createSiteFigures } from './create-figures';
import { computeFigureExtent } from './draw-figure';
import { A4_SIZE, SITE_SCALE, TEXT_STYLES } from './print-layout';
import type { PlanFigure, Report, ReportContext } from './report';

/** In points. `picture` holds the plan and its legend, and is a whole number of CSS pixels. */
export interface Orientation {
  page: PlanSize;
  picture: PlanSize;
}

interface Site {
  figure: PlanFigure;
  extent: PlanExtent;
}

export interface PlanSheet extends Site {
  size: FrameSize;
  scaleDenominator: number;
}

const PORTRAIT: Orientation = { page: A4_SIZE, picture: { width: 537, height: 660 } };
const LANDSCAPE: Orientation = {
  page: { width: A4_SIZE.height, height: A4_SIZE.width },
  picture: { width: 783, height: 435 },
};
const MARGIN = 27;
const LEGEND_OPTIONS = { listsItems: true, maxEntryCount: 66 };
/** How many times smaller than the default a selectable scale can be. */
const MAX_SCALE_FACTOR = 8;

function listSites(report: Report, context: ReportContext): Site[] {
  return createSiteFigures(report, LEGEND_OPTIONS, context).map((figure) => ({
    figure,
    extent: computeFigureExtent(figure, 'grid'),
  }));
}

function getFrameSize({ figure }: Site, { picture: { width, height } }: Orientation): FrameSize {
  const legend = layOutLegend(figure.legend.length, width, TEXT_STYLES.small.fontSize);
  return { width, height: height - legend.height, margin: MARGIN };
}

/** The denominator of the largest scale at which every site fits. */
function findCommonScale(sites: Site[], orientation: Orientation): number {
  return Math.max(
    ...sites.map((site) => findStandardScale(site.extent, getFrameSize(site, orientation))),
  );
}

/**
 * One sheet for each site, at `scaleDenominator` or else the largest smaller scale that fits. The
 * sheets share an orientation, because iOS prints a document on one paper size.
 */
export function layOutSheets(
  report: Report,
  context: ReportContext,
  scaleDenominator = SITE_SCALE,
): { orientation: Orientation; sheets: PlanSheet[] } {
  const sites = listSites(report, context);
  const landscapeScale = Math.max(findCommonScale(sites, LANDSCAPE), scaleDenominator);
  const orientation = landscapeScale < findCommonScale(sites, PORTRAIT) ? LANDSCAPE : PORTRAIT;
  const sheets = sites.map((site) => {
    const size = getFrameSize(site, orientation);
    return {
      ...site,
      size,
      scaleDenominator: Math.max(findStandardScale(site.extent, size), scaleDenominator),
    };
  });
  return { orientation, sheets };
}

/** The denominators that the sheets have by default, and the standard ones at which every site fits. */
export function listSheetScales(
  report: Report,
  context: ReportContext,
): { automatic: number[]; selectable: number[] } {
  const { sheets } = layOutSheets(report, context);
  const minDenominator = Math.min(
    findCommonScale(sheets, PORTRAIT),
    findCommonScale(sheets, LANDSCAPE),
  );
  const maxDenominator = MAX_SCALE_FACTOR * Math.max(minDenominator, SITE_SCALE);
  return {
    automatic: [...new Set(sheets.map((sheet) => sheet.scaleDenominator))],
    selectable: STANDARD_SCALES.filter(
      (denominator) => denominator >= minDenominator && denominator <= maxDenominator,
    ),
  };
}
