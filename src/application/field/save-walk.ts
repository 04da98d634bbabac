import { createDrawingDraft } from '@/domain/drawing/create-drawing-draft';
import { EMPTY_WALK, type Walk } from '@/domain/navigation/walk';
import type { Drawing } from '@/domain/project/entities';
import type { Services } from '../services';

/** Clears the stored walk only after its drawing is on disk. */
export async function saveWalk(
  services: Pick<Services, 'readGridFile' | 'drawings' | 'walk'>,
  walk: Walk,
  projectId: string,
): Promise<Drawing> {
  const draft = await createDrawingDraft({ ...walk, kind: 'walk' }, services.readGridFile);
  const drawing = await services.drawings.addDrawing(projectId, draft);
  await services.walk.updateState(() => EMPTY_WALK);
  return drawing;
}
