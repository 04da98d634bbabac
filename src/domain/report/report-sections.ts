import { listSourceNotices } from '../shape/source-notices';
import { getLandDataAttribution } from '../land/describe-land-data';
import type { Shape } from '../shape/shape';
import { describeCorners } from './describe-corners';
import { describeInspection, formatInspectedCorner, inspectShape } from './describe-inspection';
import { describeShape } from './describe-shape';
import { describeSummary } from './describe-summary';
import type { Report, ReportBlock, ReportContext, ReportSection } from './report';

/** Lets the link page and the email replace corner tables that are too long for them. */
type DescribeCorners = (shape: Shape, context: ReportContext) => ReportBlock[];

export function createShapeSection(
  report: Report,
  shapeIndex: number,
  context: ReportContext,
  describeShapeCorners: DescribeCorners = describeCorners,
): ReportSection {
  const shape = report.shapes[shapeIndex];
  const overlineKey = shape.parcel ? 'report.parcelNumber' : 'report.drawingNumber';
  return {
    overline: context.t(overlineKey, { number: shapeIndex + 1 }),
    heading: shape.title,
    blocks: [
      ...describeShape(shape, context),
      ...describeShapeCorners(shape, context),
      ...describeInspection(shape, report.cornerRecords, context),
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

/** The caption of a photo that was taken for a corner record names that corner. */
function describePhotos(report: Report, context: ReportContext): ReportBlock[] {
  if (report.photos.length === 0) {
    return [];
  }
  const subjectsByPhotoId = new Map(
    report.shapes.flatMap((shape) =>
      inspectShape(shape, report.cornerRecords).entries.map((entry) => [
        entry.record.photoId,
        [shape.title, formatInspectedCorner(entry, context)],
      ]),
    ),
  );
  const photos = report.photos.map(({ id, url, createdAt }, index) => ({
    url,
    caption: [
      context.t('report.photoNumber', { number: index + 1 }),
      ...(subjectsByPhotoId.get(id) ?? []),
      context.formatters.formatDate(createdAt),
    ].join(' · '),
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
  describeShapeCorners?: DescribeCorners,
): Generator<ReportSection> {
  const { t } = context;
  yield describeSummary(report, context);
  for (let shapeIndex = 0; shapeIndex < report.shapes.length; shapeIndex++) {
    yield createShapeSection(report, shapeIndex, context, describeShapeCorners);
  }
  yield* [
    { heading: t('common.notes'), blocks: describeNotes(report, context) },
    { heading: t('common.photos'), blocks: describePhotos(report, context) },
    createSourcesSection(report, context),
  ].filter((section) => section.blocks.length > 0);
}
