import { createDrawingDraft, type DrawingInput } from '@/domain/drawing/create-drawing-draft';
import { isSamePoint } from '@/domain/drawing/measure-drawing';
import { computePointsBoundingBox } from '@/domain/geometry/bounding-box';
import type { Drawing, ItemDraft } from '@/domain/project/entities';
import type { Services } from '../services';
import type { DraftEntryStore, PointDraft } from './draft-store';

interface FinishedDraft {
  draftId: string;
  projectId: string;
  input: DrawingInput & Pick<Drawing, 'pointType'>;
}

function isSameDrawing(first: ItemDraft<Drawing>, second: ItemDraft<Drawing>): boolean {
  return (
    first.kind === second.kind &&
    first.name === second.name &&
    first.closed === second.closed &&
    first.points.length === second.points.length &&
    first.points.every((point, index) => isSamePoint(point, second.points[index]))
  );
}

/**
 * Stores `input` as a drawing of the project and then removes the draft. An interruption between
 * the two writes leaves both, so an identical drawing in the project is reused, not duplicated.
 */
export async function saveDraft(
  { drawings, readGridFile }: Pick<Services, 'drawings' | 'readGridFile'>,
  draftStore: Pick<DraftEntryStore<PointDraft>, 'removeDraft'>,
  { draftId, projectId, input }: FinishedDraft,
): Promise<Drawing> {
  const draft = { ...(await createDrawingDraft(input, readGridFile)), pointType: input.pointType };
  const nearbyDrawings = await drawings.listInBoundingBox(computePointsBoundingBox(draft.points));
  const existingDrawing = nearbyDrawings.find(
    (drawing) => drawing.projectId === projectId && isSameDrawing(drawing, draft),
  );
  const drawing = existingDrawing ?? (await drawings.addDrawing(projectId, draft));
  await draftStore.removeDraft(draftId);
  return drawing;
}
