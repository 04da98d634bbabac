// Outline tiles need the boundaries of thousands of titles. Each cell therefore stores a copy of
// the lines that cross it, which `updateCells` removes whenever one of its titles changes.
import DataLoader from 'dataloader';
import { GrpcStatus, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { computeBoundingBox, doBoundingBoxesIntersect } from '@/domain/geometry/bounding-box';
import type { BoundingBox, Position, Ring } from '@/domain/geometry/geometry-types';
import { getCellCollection } from './cell-documents';
import { getCellBox } from './title-cells';
import { decodeTitle, deflateJson, inflateJson, readTitleDocuments } from './title-documents';

/** Leaves room for the cell's index within Firestore's limit of 1 MiB a document. */
const MAX_LINE_BYTES = 500_000;
const CELLS_PER_READ = 50;
/** Leaves the connection to Firestore free for lookups. */
const MAX_CONCURRENT_READ_COUNT = 2;
const BATCH_DELAY_MS = 5;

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

/**
 * Returns a function that loads the boundary lines of a cell, in the National Grid. Concurrent
 * calls share a request. Lines that are missing are rebuilt and stored.
 */
export function createCellLineLoader(
  firestore: Firestore,
): (cellId: string) => Promise<Position[][]> {
  const limit = pLimit(MAX_CONCURRENT_READ_COUNT);

  function readCells(cellIds: readonly string[]): Promise<DocumentSnapshot[]> {
    const references = cellIds.map((cellId) => getCellCollection(firestore).doc(cellId));
    return limit(() => firestore.getAll(...references, { fieldMask: ['lines'] }));
  }

  const cellLoader = new DataLoader(readCells, {
    cache: false,
    maxBatchSize: CELLS_PER_READ,
    batchScheduleFn: (readBatch) => setTimeout(readBatch, BATCH_DELAY_MS),
  });

  return async (cellId) => {
    const cell = await cellLoader.load(cellId);
    if (!cell.exists) {
      return [];
    }
    const bytes: Buffer | undefined = cell.get('lines');
    return bytes ? inflateJson(bytes) : limit(() => rebuildCellLines(firestore, cellId));
  };
}
