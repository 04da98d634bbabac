import { doBoundingBoxesIntersect, expandBoundingBox } from '@/domain/geometry/bounding-box';
import { createProgressReporter } from '@/application/core/progress';
import {
  canCopyParcelCorners,
  correctScottishDrawings,
} from '@/domain/migration/correct-scottish-drawings';
import { correctDrawingCorner, mayBeScottish } from '@/domain/migration/correct-scottish-records';
import { isScottishParcel } from '@/domain/parcel/scottish-correction';
import type { Drawing } from '@/domain/project/entities';
import { encodeDrawing } from './encode-shapes';
import { editEntryInBackground, putShape } from './record-edits';
import { listVisibleRecords, requireVisibleEntry } from './record-queries';
import type { RecordStore } from './record-store';

const MAX_CORRECTION_M = 10;

async function storeCorrectedDrawing(store: RecordStore, drawing: Drawing): Promise<void> {
  const entry = await requireVisibleEntry(store, 'drawing', drawing.id);
  const { fields, geometry } = encodeDrawing(drawing, store.context.createUuid());
  await putShape(store, editEntryInBackground(store, entry, fields), geometry);
}

async function correctCornerRecords(store: RecordStore, drawing: Drawing): Promise<void> {
  const entries = await store.listEntries('corner-record', drawing.projectId);
  for (const entry of entries.filter(({ record }) => record.itemId === drawing.id)) {
    const changes = await correctDrawingCorner(entry.record, drawing, store.context.readGridFile);
    if (changes) {
      await store.putEntry(editEntryInBackground(store, entry, changes), 'local');
    }
  }
}

async function repairProjectDrawings(store: RecordStore, projectId: string): Promise<void> {
  const parcelRecords = await listVisibleRecords(store, 'parcel', {
    projectId,
    isMatch: ({ summary, boundingBox }) => mayBeScottish(summary, boundingBox),
  });
  const drawingRecords =
    parcelRecords.length > 0
      ? await listVisibleRecords(store, 'drawing', { projectId, isMatch: canCopyParcelCorners })
      : [];
  const nearbyRecords = parcelRecords.filter((parcel) => {
    const vicinity = expandBoundingBox(parcel.boundingBox, MAX_CORRECTION_M);
    return drawingRecords.some(({ boundingBox }) =>
      doBoundingBoxesIntersect(boundingBox, vicinity),
    );
  });
  const snapshots = (await store.files.loadParcels(nearbyRecords)).map(({ snapshot }) => snapshot);
  if (!snapshots.some(isScottishParcel)) {
    return;
  }
  const drawings = await store.files.loadDrawings(drawingRecords);
  const correctedDrawings = await correctScottishDrawings(
    drawings,
    snapshots,
    store.context.readGridFile,
    createProgressReporter(store.context.clock),
  );
  for (const [index, drawing] of correctedDrawings.entries()) {
    if (drawing !== drawings[index]) {
      await storeCorrectedDrawing(store, drawing);
    }
    await correctCornerRecords(store, drawing);
  }
}

/**
 * Moves the corners that drawings copied from Scottish parcels of format 1, with their corner
 * records. It is idempotent, and runs after `repairParcels`.
 */
export async function repairDrawings(store: RecordStore, projectIds: string[]): Promise<void> {
  for (const projectId of new Set(projectIds)) {
    await repairProjectDrawings(store, projectId);
  }
}
