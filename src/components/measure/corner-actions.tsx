import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MeasureDraftEditor } from '@/application/drawing/use-measure-draft';
import {
  canDeleteDraftPoint,
  canInsertDraftPoint,
  deleteDraftPoint,
  insertDraftPoint,
} from '@/domain/drawing/measure-draft';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';

interface CornerActionsProps {
  editor: MeasureDraftEditor;
  cornerIndex: number;
  onSelect: (cornerIndex: number | null) => void;
}

/** The actions for the selected corner. */
export function CornerActions({
  editor: { draft, editDraft },
  cornerIndex,
  onSelect,
}: CornerActionsProps): ReactElement {
  const { t } = useTranslation();

  function insertCorner(): void {
    editDraft((current) => insertDraftPoint(current, cornerIndex), {
      onSuccess: () => onSelect(cornerIndex + 1),
    });
  }

  // The previous corner is selected next, so the end of a track can be removed tap by tap.
  function deleteCorner(): void {
    editDraft((current) => deleteDraftPoint(current, cornerIndex));
    onSelect(Math.max(cornerIndex - 1, 0));
  }

  return (
    <Row>
      <Button
        isFlexible
        variant="secondary"
        label={t('measure.insertCorner')}
        isDisabled={!canInsertDraftPoint(draft, cornerIndex)}
        onPress={insertCorner}
      />
      <Button
        isFlexible
        variant="danger"
        label={t('measure.deleteCorner')}
        isDisabled={!canDeleteDraftPoint(draft, cornerIndex)}
        onPress={deleteCorner}
      />
      <IconButton
        variant="outlined"
        label={t('common.done')}
        glyph={Check}
        onPress={() => onSelect(null)}
      />
    </Row>
  );
}
