import { randomUUID } from 'node:crypto';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { computeGeometryBoundingBox } from '@/domain/geometry/bounding-box';
import { countVertices } from '@/domain/geometry/positions';
import { countAuthorityTitles, findMatchingAuthority, removeWithdrawnTitles } from './authorities';
import { updateCells, type TitleChange } from './cell-documents';
import { createCellLineLoader } from './cell-lines';
import { readTitleFile, type TitleRecord } from './read-title-file';
import { listTitleCellIds } from './title-cells';
import {
  computeTitleHash,
  encodeTitle,
  getTitleCollection,
  MAX_GEOMETRY_BYTES,
} from './title-documents';

export interface ImportReport {
  authorityId: string;
  titleCount: number;
  writtenCount: number;
  unchangedCount: number;
  /** Titles that the authority's previous file had and this one does not. */
  withdrawnCount: number;
  /** Titles whose geometry is unsupported, or too large to store. */
  skippedIds: string[];
}

export interface ImportOptions {
  /** Called twice, because the whole file is validated before anything is written. */
  openFile(): AsyncIterable<string>;
  /** Defaults to the result of `findMatchingAuthority`, or else to a new identifier. */
  authorityId?: string;
  onProgress?(report: ImportReport): void;
}

const TITLES_PER_BATCH = 250;
/** Keeps a batch below Firestore's limit of 10 MiB a request. */
const VERTICES_PER_BATCH = 200_000;
const CONCURRENT_CELL_COUNT = 4;

async function indexFile(
  chunks: AsyncIterable<string>,
): Promise<{ inspireIds: Set<string>; cellIds: Set<string> }> {
  const inspireIds = new Set<string>();
  const cellIds = new Set<string>();
  try {
    for await (const { inspireId, geometry } of readTitleFile(chunks)) {
      inspireIds.add(inspireId);
      for (const cellId of geometry ? listTitleCellIds(computeGeometryBoundingBox(geometry)) : []) {
        cellIds.add(cellId);
      }
    }
  } catch (cause) {
    throw new Error(`file is not complete Land Registry GML, so no title was changed. ${cause}`, {
      cause,
    });
  }
  if (inspireIds.size === 0) {
    throw new Error('file must contain a title, got titleCount=0');
  }
  return { inspireIds, cellIds };
}

async function* readBatches(chunks: AsyncIterable<string>): AsyncGenerator<TitleRecord[]> {
  let records: TitleRecord[] = [];
  let vertexCount = 0;
  for await (const record of readTitleFile(chunks)) {
    if (records.length === TITLES_PER_BATCH || vertexCount > VERTICES_PER_BATCH) {
      yield records;
      records = [];
      vertexCount = 0;
    }
    records.push(record);
    vertexCount += record.geometry ? countVertices(record.geometry) : 0;
  }
  yield records;
}

async function writeChangedTitles(
  firestore: Firestore,
  records: TitleRecord[],
  report: ImportReport,
): Promise<void> {
  const titles = getTitleCollection(firestore);
  const snapshots = await firestore.getAll(
    ...records.map(({ inspireId }) => titles.doc(inspireId)),
    {
      fieldMask: ['contentHash', 'authorityIds', 'gridBox'],
    },
  );
  const batch = firestore.batch();
  const changes: TitleChange[] = [];
  for (const [index, { geometry, ...attributes }] of records.entries()) {
    const title = geometry && { ...attributes, geometry };
    const stored = snapshots[index].data();
    const isInAuthority = stored?.authorityIds.includes(report.authorityId);
    if (title && isInAuthority && stored?.contentHash === computeTitleHash(title)) {
      report.unchangedCount += 1;
      continue;
    }
    const document = title && encodeTitle(title);
    if (document && document.geometry.length <= MAX_GEOMETRY_BYTES) {
      const authorityIds = FieldValue.arrayUnion(report.authorityId);
      batch.set(snapshots[index].ref, { ...document, authorityIds }, { merge: true });
      changes.push({
        inspireId: attributes.inspireId,
        previousBox: stored?.gridBox,
        gridBox: document.gridBox,
      });
    } else {
      report.skippedIds.push(attributes.inspireId);
    }
  }
  updateCells(firestore, batch, changes);
  await batch.commit();
  report.writtenCount += changes.length;
}

/** Makes the stored titles of one authority equal to its file. Repeat it after an interruption. */
export async function importTitles(
  firestore: Firestore,
  { openFile, authorityId, onProgress }: ImportOptions,
): Promise<ImportReport> {
  const { inspireIds, cellIds } = await indexFile(openFile());
  const report: ImportReport = {
    authorityId:
      authorityId ?? (await findMatchingAuthority(firestore, [...inspireIds])) ?? randomUUID(),
    titleCount: inspireIds.size,
    writtenCount: 0,
    unchangedCount: 0,
    withdrawnCount: 0,
    skippedIds: [],
  };
  for await (const records of readBatches(openFile())) {
    await writeChangedTitles(firestore, records, report);
    onProgress?.(report);
  }
  const storedCount = await countAuthorityTitles(firestore, report.authorityId);
  if (storedCount > report.titleCount - report.skippedIds.length) {
    report.withdrawnCount = await removeWithdrawnTitles(firestore, report.authorityId, inspireIds);
  }
  // Loading a cell's lines stores them if they are missing.
  const loadCellLines = createCellLineLoader(firestore);
  await pLimit(CONCURRENT_CELL_COUNT).map(cellIds, async (cellId) => {
    await loadCellLines(cellId);
  });
  return report;
}
