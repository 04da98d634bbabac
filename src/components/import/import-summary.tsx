import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { countDrawingPoints } from '@/domain/drawing/drawing-limits';
import { abbreviateText } from '@/domain/format/abbreviate-text';
import type { Grid } from '@/domain/geodesy/grids';
import type { FileReading } from '@/domain/import/imported-shape';
import type { Drawing, ItemDraft } from '@/domain/project/entities';
import { Badge } from '@/ui/badge';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { ConversionAccuracyNotice } from '../shape/conversion-accuracy-notice';

interface ImportSummaryProps {
  reading: FileReading;
  grid: Grid | null;
  drafts: ItemDraft<Drawing>[];
}

const MAX_LISTED_DRAFT_COUNT = 20;
const MAX_LIST_LENGTH = 120;

function formatList(values: readonly (string | number)[]): string {
  return abbreviateText(values.join(', '), MAX_LIST_LENGTH);
}

function DraftRow({ draft }: { draft: ItemDraft<Drawing> }): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const pointCount = t('common.pointCount', { count: countDrawingPoints(draft) });
  const description =
    draft.areaM2 === null ? pointCount : `${pointCount} · ${formatArea(draft.areaM2)}`;
  return (
    <ListRow title={draft.name} description={description}>
      {draft.closed && draft.areaM2 === null && (
        <Badge tone="warning" label={t('measure.sidesCross')} />
      )}
    </ListRow>
  );
}

/** What will be saved, and what of the file will not. */
export function ImportSummary({ reading, grid, drafts }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const {
    skippedRowNumbers = [],
    skippedHeadings = [],
    skippedFeatureCount = 0,
    outsideFeatureCount = 0,
  } = reading;
  const unlistedCount = drafts.length - MAX_LISTED_DRAFT_COUNT;
  return (
    <>
      {skippedRowNumbers.length > 0 && (
        <Notice message={t('import.skippedRows', { rows: formatList(skippedRowNumbers) })} />
      )}
      {skippedHeadings.length > 0 && (
        <Notice message={t('import.skippedColumns', { columns: formatList(skippedHeadings) })} />
      )}
      {outsideFeatureCount > 0 && (
        <Notice
          tone="warning"
          message={t('import.outsideFeatures', { count: outsideFeatureCount })}
        />
      )}
      {skippedFeatureCount > 0 && (
        <Notice message={t('import.skippedFeatures', { count: skippedFeatureCount })} />
      )}
      <ConversionAccuracyNotice grid={grid} />
      <ListGroup
        title={t('common.drawings')}
        footnote={t('import.footnote', {
          system: grid?.name ?? reading.crsName ?? t('common.wgs84'),
        })}
      >
        {drafts.slice(0, MAX_LISTED_DRAFT_COUNT).map((draft, index) => (
          <DraftRow key={index} draft={draft} />
        ))}
        {unlistedCount > 0 && (
          <ListRow title={t('import.moreDrawings', { count: unlistedCount })} />
        )}
      </ListGroup>
    </>
  );
}
