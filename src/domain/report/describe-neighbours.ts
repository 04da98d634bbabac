import { getParcelKey, type Parcel, type RelatedParcel } from '../parcel/parcel';
import { describeSharedBoundary } from '../shape/describe-neighbour';
import { listNeighbours } from '../shape/list-neighbours';
import { getParcelTitle, type Shape } from '../shape/shape';
import type { ReportBlock, ReportContext } from './report';
import { createTable, joinParts } from './table';

const EMPTY_LIST_KEYS = {
  complete: 'parcelPanel.noNeighbours',
  unsupported: 'common.unavailable',
  unavailable: 'common.unavailable',
} as const;

/** The neighbours and overlapping titles. One that is among `shapes` also has its name. */
export function describeNeighbours(
  parcel: Parcel,
  shapes: readonly Shape[],
  { t, formatters }: ReportContext,
): ReportBlock[] {
  const { relatedParcels, neighbourIds, overlappingIds, neighbourStatus } = parcel;
  const title = t('parcelPanel.neighbours');
  const emptyText = neighbourIds.length === 0 ? t(EMPTY_LIST_KEYS[neighbourStatus]) : undefined;
  if (emptyText && relatedParcels.length === 0) {
    return [{ type: 'text', title, text: emptyText }];
  }

  function formatName(related: RelatedParcel): string {
    const key = getParcelKey(related);
    const savedShape = shapes.find((shape) => shape.parcel && getParcelKey(shape.parcel) === key);
    return joinParts([getParcelTitle(related), savedShape?.item?.name]);
  }

  function formatRelation({ inspireId, sharedBoundary }: RelatedParcel): string {
    return joinParts([
      sharedBoundary && describeSharedBoundary(sharedBoundary, t, formatters),
      overlappingIds.includes(inspireId) && t('report.overlaps'),
    ]);
  }

  const table = createTable(
    title,
    [
      { label: t('common.parcel'), weight: 4, formatCell: formatName },
      { label: t('report.boundary'), weight: 4, formatCell: formatRelation },
      {
        label: t('common.area'),
        weight: 2,
        isNumeric: true,
        formatCell: ({ areaM2 }) => formatters.formatArea(areaM2),
      },
    ],
    [
      ...listNeighbours(parcel),
      ...relatedParcels.filter(({ inspireId }) => overlappingIds.includes(inspireId)),
    ],
  );
  return [{ type: 'tables', tables: [table], footnote: emptyText && `${title}: ${emptyText}` }];
}
