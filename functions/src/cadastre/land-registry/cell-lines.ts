// Outline tiles need the boundaries of thousands of titles. Each cell therefore stores a copy of
// the lines that cross it, which `updateCells` removes whenever one of its titles changes.
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { computeBoundingBox, doBoundingBoxesIntersect } from '@/domain/geometry/bounding-box';
import type { BoundingBox, Position, Ring } from '@/domain/geometry/geometry-types';
import { getCellCollection } from './cell-documents';
import { getCellBox } from './title-cells';
import { decodeTitle, deflateJson, inflateJson, readTitleDocuments } from './title-documents';

/** Leaves room for the cell's index within Firestore's limit of 1 MiB a document. */
const MAX_LINE_BYTES = 500_000;

/** The sides of `rings` that may cross `gridBox`, joined into lines. A shared side appears once. */
function listDistinctLines(rings: Ring[], gridBox: BoundingBox): Position[][] {
  const sideKeys = new Set<string>();
  const lines: Position[][] = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [from, to] = [ring[index - 1], ring[index]];
      const key = [from.join(), to.join()].sort().join();
      if (sideKeys.has(key) || !doBoundingBoxesIntersect(computeBoundingBox([from, to]), gridBox)) {
        continue;
      }
      sideKeys.add(key);
      const line = lines.at(-1);
      if (line?.at(-1) === from) {
        line.push(to);
      } else {
        lines.push([from, to]);
      }
    }
  }
  return lines;
}

async function rebuildCellLines(firestore: Firestore, cellId: string): Promise<Position[][]> {
  const cell = await getCellCollection(firestore).doc(cellId).get();
  const documents = await readTitleDocuments(firestore, Object.keys(cell.get('gridBoxes') ?? {}));
  const rings = documents.flatMap(([inspireId, document]) =>
    decodeTitle(inspireId, document).geometry.coordinates.flat(),
  );
  const lines = listDistinctLines(rings, getCellBox(cellId));
  const bytes = deflateJson(lines);
  if (bytes.length <= MAX_LINE_BYTES) {
    await cell.ref.update({ lines: bytes }, { lastUpdateTime: cell.updateTime }).catch((error) => {
      // A concurrent import has changed the cell, or another instance has stored its lines.
      if (error.code !== GrpcStatus.FAILED_PRECONDITION) {
        throw error;
      }
    });
  }
  return lines;
}

/** The boundary lines of a cell, in the National Grid. Missing ones are rebuilt and stored. */
export async function loadCellLines(firestore: Firestore, cellId: string): Promise<Position[][]> {
  const [cell] = await firestore.getAll(getCellCollection(firestore).doc(cellId), {
    fieldMask: ['lines'],
  });
  if (!cell.exists) {
    return [];
  }
  const bytes: Buffer | undefined = cell.get('lines');
  return bytes ? inflateJson(bytes) : rebuildCellLines(firestore, cellId);
}
