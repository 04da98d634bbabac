import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createDrawingDraft } from '@/domain/drawing/create-drawing-draft';
import { assertDrawingPointLimit } from '@/domain/drawing/drawing-limits';
import { abbreviateText } from '@/domain/format/abbreviate-text';
import type { Shape } from '@/domain/shape/shape';
import type { Drawing, ItemDraft } from '@/domain/project/entities';
import type { SplitPart } from '@/domain/split/split-boundary';
import { useServices } from '../core/use-services';
import { useChooseProject } from '../project/use-choose-project';

/** Reserves space for the translated suffix within the length limit of a drawing's name. */
const MAX_TITLE_LENGTH = 50;

/**
 * Saves the parts in the shape's project, or in one that the user chooses. `data` is null when the
 * user cancels that choice.
 */
export function useSaveSplit(
  shape: Shape,
): UseMutationResult<Drawing[] | null, Error, SplitPart[]> {
  const { t } = useTranslation();
  const { drawings, readGridFile } = useServices();
  const chooseProject = useChooseProject();

  function createPartDraft(
    { points, holes }: SplitPart,
    index: number,
  ): Promise<ItemDraft<Drawing>> {
    const title = abbreviateText(shape.title, MAX_TITLE_LENGTH);
    const name = t('split.partName', { title, number: index + 1 });
    return createDrawingDraft(
      { kind: 'split', name, points, holes, closed: true, grid: shape.grid },
      readGridFile,
    );
  }

  return useMutation({
    mutationFn: async (parts: SplitPart[]) => {
      parts.forEach(assertDrawingPointLimit);
      const drafts = await Promise.all(parts.map(createPartDraft));
      const projectId = shape.item?.projectId ?? (await chooseProject());
      return projectId === null ? null : drawings.addDrawings(projectId, drafts);
    },
  });
}
