import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { countDrawingPoints } from '@/domain/drawing/drawing-limits';
import { abbreviateText } from '@/domain/format/abbreviate-text';
import type { Grid } from '@/domain/geodesy/grids';
import type { FileReading } from '@/domain/import/read-import-file';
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
const MAX_ROW_LIST_LENGTH = 80;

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
  const { skippedRowNumbers = [], skippedFeatureCount = 0 } = reading;
  const unlistedCount = drafts.length - MAX_LISTED_DRAFT_COUNT;
  const skippedRows = abbreviateText(skippedRowNumbers.join(', '), MAX_ROW_LIST_LENGTH);
  return (
    <>
      {skippedRowNumbers.length > 0 && (
        <Notice message={t('import.skippedRows', { rows: skippedRows })} />
      )}
      {skippedFeatureCount > 0 && (
        <Notice message={t('import.skippedFeatures', { count: skippedFeatureCount })} />
      )}
      <ConversionAccuracyNotice grid={grid} />
      <ListGroup
        title={t('common.drawings')}
        footnote={t('import.footnote', { system: grid?.name ?? t('common.wgs84') })}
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
