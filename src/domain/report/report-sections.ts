import { listSourceNotices } from '../shape/source-notices';
import { getLandDataAttribution } from '../land/describe-land-data';
import { getShapeName, type Shape } from '../shape/shape';
import { createComparisonSection } from './describe-comparison';
import { describeCorners } from './describe-corners';
import { describeInspection, listVisits } from './describe-inspection';
import { describeNeighbours } from './describe-neighbours';
import { describePoints, isPointShape } from './describe-points';
import { describePlanningConstraints, describeShape } from './describe-shape';
import { describeSummary } from './describe-summary';
import type { Report, ReportBlock, ReportContext, ReportSection } from './report';
import { joinParts } from './table';

export interface SectionOptions {
  /** Also lists the minor corners of a shape with a long table. */
  listsAllCorners?: boolean;
  /** Lets the link page add to the corner tables, and the email omit them. */
  describeShapeCorners?: (shape: Shape) => ReportBlock[];
}

export function createShapeSection(
  report: Report,
  shapeIndex: number,
  context: ReportContext,
  { listsAllCorners, describeShapeCorners }: SectionOptions,
): ReportSection {
  const shape = report.shapes[shapeIndex];
  const overlineKey = shape.parcel ? 'report.parcelNumber' : 'report.drawingNumber';
  return {
    startsPage: report.shapes.length > 1,
    overline: joinParts([
      context.t(overlineKey, { number: shapeIndex + 1 }),
      shape.item?.lot?.name,
    ]),
    heading: getShapeName(shape),
    blocks: [
      ...describeShape(report, shape, context),
      ...(shape.parcel ? describePlanningConstraints(shape.parcel, context) : []),
      ...(shape.parcel ? describeNeighbours(shape.parcel, report.shapes, context) : []),
      ...(describeShapeCorners?.(shape) ?? describeCorners(shape, context, listsAllCorners)),
      ...describeInspection(report, shape, context),
    ],
  };
}

function describeNotes({ notes }: Report, { formatters }: ReportContext): ReportBlock[] {
  return notes
    .filter(({ text }) => text.trim() !== '')
    .map(({ text, updatedAt }) => ({
      type: 'text',
      title: formatters.formatDate(updatedAt),
      text: text.trim(),
    }));
}

/** The caption of a photo that was taken for a point or a corner record names it. */
function describePhotos(report: Report, context: ReportContext): ReportBlock[] {
  if (report.photos.length === 0) {
    return [];
  }
  const subjectsByPhotoId = new Map<string | null | undefined, string>();
  for (const shape of report.shapes) {
    subjectsByPhotoId.set(shape.drawing?.photoId, getShapeName(shape));
    for (const { record, cornerName } of listVisits(report, shape, context)) {
      subjectsByPhotoId.set(record.photoId, joinParts([getShapeName(shape), cornerName]));
    }
  }
  const photos = report.photos.map(({ id, url, caption, createdAt }, index) => ({
    url,
    caption: joinParts([
      context.t('report.photoNumber', { number: index + 1 }),
      caption,
      subjectsByPhotoId.get(id),
      context.formatters.formatDate(createdAt),
    ]),
  }));
  return [{ type: 'photos', photos }];
}

export function createSourcesSection({ shapes }: Report, { t }: ReportContext): ReportSection {
  const landDataNotices = shapes.flatMap(({ parcel }) => {
    const credits = parcel?.landData && getLandDataAttribution(parcel.landData);
    return credits ? [t('report.landDataCredits', { credits })] : [];
  });
  const notices = [...listSourceNotices(shapes), ...new Set(landDataNotices)];
  const text = [t('report.boundaryNote'), ...notices].join('\n');
  return { heading: t('report.sources'), blocks: [{ type: 'footnote', text }] };
}

/** The content of every kind of report, in order. Each section is computed when it is reached. */
export function* generateReportSections(
  report: Report,
  context: ReportContext,
  options: SectionOptions = {},
): Generator<ReportSection> {
  const { t } = context;
  yield describeSummary(report, context);
  for (const [shapeIndex, shape] of report.shapes.entries()) {
    if (!isPointShape(shape)) {
      yield createShapeSection(report, shapeIndex, context, options);
    }
  }
  for (const comparison of report.comparisons) {
    yield createComparisonSection(report, comparison, context, options.listsAllCorners);
  }
  yield* [
    { heading: t('report.points'), blocks: describePoints(report, context) },
    { heading: t('common.notes'), blocks: describeNotes(report, context) },
    { heading: t('common.photos'), blocks: describePhotos(report, context) },
    createSourcesSection(report, context),
  ].filter((section) => section.blocks.length > 0);
}
