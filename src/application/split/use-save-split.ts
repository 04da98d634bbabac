import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createDrawingDraft } from '@/domain/drawing/create-drawing-draft';
import { assertDrawingPointLimit } from '@/domain/drawing/drawing-limits';
import { abbreviateText } from '@/domain/format/abbreviate-text';
import type { Drawing } from '@/domain/project/entities';
import { getShapeName, type Shape } from '@/domain/shape/shape';
import type { SplitPart } from '@/domain/split/split-boundary';
import type { SplitUnit } from '@/domain/split/split-target';
import { useServices } from '../core/use-services';
import type { SaveTarget } from '../project/use-save-target';
import { listShapeItems } from '../shape/use-shape-save-target';

/** What the user saw when they saved. */
export interface ConfirmedSplit {
  parts: SplitPart[];
  unit: SplitUnit;
}

/** Reserves space for the translated suffix within the length limit of a drawing's name. */
const MAX_TITLE_LENGTH = 50;

/** Saves the parts as drawings. `data` is null when the user cancels the choice of a project. */
export function useSaveSplit(
  shape: Shape,
  target: SaveTarget,
): UseMutationResult<Drawing[] | null, Error, ConfirmedSplit> {
  const { t } = useTranslation();
  const services = useServices();

  /** The numbers continue after those of an earlier split in the project. */
  async function listPartNames(projectId: string, partCount: number): Promise<string[]> {
    const items = await listShapeItems(services, shape);
    const item = items.find((candidate) => candidate.projectId === projectId) ?? null;
    const title = abbreviateText(getShapeName({ ...shape, item }), MAX_TITLE_LENGTH);
    const summaries = await services.drawings.listSummaries();
    const usedNames = new Set(
      summaries.filter((summary) => summary.projectId === projectId).map(({ name }) => name),
    );
    return Array.from({ length: usedNames.size + partCount }, (_value, index) =>
      t('split.partName', { title, number: index + 1 }),
    ).filter((name) => !usedNames.has(name));
  }

  async function saveParts({ parts }: ConfirmedSplit): Promise<Drawing[] | null> {
    parts.forEach(assertDrawingPointLimit);
    const projectId = await target.resolveProjectId();
    if (projectId === null) {
      return null;
    }
    const names = await listPartNames(projectId, parts.length);
    const drafts = await Promise.all(
      parts.map(({ points, holes }, index) =>
        createDrawingDraft(
          { kind: 'split', name: names[index], points, holes, closed: true, grid: shape.grid },
          services.readGridFile,
        ),
      ),
    );
    return services.drawings.addDrawings(projectId, drafts);
  }

  return useMutation({ mutationFn: saveParts });
}
