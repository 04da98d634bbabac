import { router } from 'expo-router';
import PenTool from 'lucide-react-native/icons/pen-tool';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import { useLatestStoredEdit } from '@/application/drawing/use-drawing-editor';
import { useProjectQuery } from '@/application/project/use-project-query';
import { FloatingCard } from '@/ui/floating-card';
import { ListRow } from '@/ui/list-row';

/** Shown while a saved drawing has edits that were neither saved nor discarded. */
export function ResumeEditCard(): ReactElement | null {
  const { t } = useTranslation();
  const { drawings } = useServices();
  const entry = useLatestStoredEdit();
  const { data: drawing } = useProjectQuery(
    ['edited-drawing', entry?.id],
    async () => (entry ? drawings.getDrawing(entry.id) : null),
    { recordTypes: ['drawing'] },
  );
  if (!entry) {
    return null;
  }
  const { name } = drawing ?? entry.draft.original;
  return (
    <FloatingCard>
      <ListRow
        glyph={PenTool}
        title={name === '' ? t('shape.untitledDrawing') : name}
        description={t('common.unsavedChanges')}
        onPress={() => router.push({ pathname: '/measure', params: { drawingId: entry.id } })}
      />
    </FloatingCard>
  );
}
