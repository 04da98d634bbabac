import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { NotFoundScreen } from '../shell/not-found-screen';
import { NewDrawingTool } from './new-drawing-tool';
import { SavedDrawingTool } from './saved-drawing-tool';

const paramsSchema = z.object({ projectId: z.uuid().optional(), drawingId: z.uuid().optional() });

/** Draws a new shape, or edits the saved drawing `drawingId`. */
export function MeasureScreen(): ReactElement {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  if (!params) {
    return <NotFoundScreen />;
  }
  return params.drawingId === undefined ? (
    <NewDrawingTool projectId={params.projectId ?? null} />
  ) : (
    <SavedDrawingTool drawingId={params.drawingId} />
  );
}
