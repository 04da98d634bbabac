// The spatial index of imported titles: one document for each grid cell, with the bounding boxes of
// its titles. A lookup reads documents by id only, so its cost does not depend on the title count.
import {
  FieldValue,
  type CollectionReference,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { doBoundingBoxesIntersect } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { listTitleCellIds } from './title-cells';

/** The content of `landRegistryCells/{cellId}`. */
interface CellDocument {
  /** By INSPIRE ID. */
  gridBoxes: Record<string, BoundingBox>;
  /** The boundary lines that cross the cell, as deflated JSON. Absent until they are rebuilt. */
  lines?: Buffer;
}

/** A new title has no `previousBox`, and a deleted one has no `gridBox`. */
export interface TitleChange {
  inspireId: string;
  previousBox?: BoundingBox;
  gridBox?: BoundingBox;
}

export function getCellCollection(firestore: Firestore): CollectionReference<CellDocument> {
  return firestore.collection('landRegistryCells') as CollectionReference<CellDocument>;
}

/** Adds to `batch`, which writes the titles themselves, one write for each affected cell. */
export function updateCells(firestore: Firestore, batch: WriteBatch, changes: TitleChange[]): void {
  const updatesByCellId: Record<string, Record<string, BoundingBox | FieldValue>> = {};
  for (const { inspireId, previousBox, gridBox } of changes) {
    const cellIds = gridBox ? listTitleCellIds(gridBox) : [];
    const previousCellIds = previousBox ? listTitleCellIds(previousBox) : [];
    for (const cellId of [...previousCellIds, ...cellIds]) {
      updatesByCellId[cellId] ??= {};
      updatesByCellId[cellId][inspireId] =
        gridBox && cellIds.includes(cellId) ? gridBox : FieldValue.delete();
    }
  }
  for (const [cellId, gridBoxes] of Object.entries(updatesByCellId)) {
    batch.set(
      getCellCollection(firestore).doc(cellId),
      { gridBoxes, lines: FieldValue.delete() },
      { merge: true },
    );
  }
}

/** The titles in `cellIds` whose bounding box intersects `gridBox`. */
export async function findTitleIds(
  firestore: Firestore,
  cellIds: string[],
  gridBox: BoundingBox,
): Promise<string[]> {
  const cells = getCellCollection(firestore);
  const snapshots = await firestore.getAll(...cellIds.map((cellId) => cells.doc(cellId)), {
    fieldMask: ['gridBoxes'],
  });
  const inspireIds = snapshots
    .flatMap((snapshot) => Object.entries<BoundingBox>(snapshot.get('gridBoxes') ?? {}))
    .filter(([, titleBox]) => doBoundingBoxesIntersect(titleBox, gridBox))
    .map(([inspireId]) => inspireId);
  return [...new Set(inspireIds)];
}

export async function isCellImported(firestore: Firestore, cellId: string): Promise<boolean> {
  return (await getCellCollection(firestore).doc(cellId).get()).exists;
}
