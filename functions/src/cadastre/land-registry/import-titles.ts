import { randomUUID } from 'node:crypto';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { countVertices } from '@/domain/geometry/positions';
import { countAuthorityTitles, findMatchingAuthority, queryAuthorityTitles } from './authorities';
import { readTitleFile, type TitleRecord } from './read-title-file';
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

const TITLES_PER_BATCH = 500;
/** Keeps a batch below Firestore's limit of 10 MiB a request. */
const VERTICES_PER_BATCH = 200_000;

async function readInspireIds(chunks: AsyncIterable<string>): Promise<Set<string>> {
  const inspireIds = new Set<string>();
  try {
    for await (const { inspireId } of readTitleFile(chunks)) {
      inspireIds.add(inspireId);
    }
  } catch (cause) {
    throw new Error(`file is not complete Land Registry GML, so no title was changed. ${cause}`, {
      cause,
    });
  }
  if (inspireIds.size === 0) {
    throw new Error('file must contain a title, got titleCount=0');
  }
  return inspireIds;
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
      fieldMask: ['contentHash', 'authorityIds'],
    },
  );
  const batch = firestore.batch();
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
      report.writtenCount += 1;
    } else {
      report.skippedIds.push(attributes.inspireId);
    }
  }
  await batch.commit();
}

/** A withdrawn title is deleted only when no other authority's file has it. */
async function removeWithdrawnTitles(
  firestore: Firestore,
  currentIds: ReadonlySet<string>,
  report: ImportReport,
): Promise<void> {
  const query = queryAuthorityTitles(firestore, report.authorityId)
    .select('authorityIds')
    .limit(TITLES_PER_BATCH);
  let page = await query.get();
  while (!page.empty) {
    const batch = firestore.batch();
    for (const snapshot of page.docs.filter(({ id }) => !currentIds.has(id))) {
      if (snapshot.get('authorityIds').length > 1) {
        batch.update(snapshot.ref, { authorityIds: FieldValue.arrayRemove(report.authorityId) });
      } else {
        batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
      }
      report.withdrawnCount += 1;
    }
    await batch.commit();
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

/** Makes the stored titles of one authority equal to its file. Repeat it after an interruption. */
export async function importTitles(
  firestore: Firestore,
  { openFile, authorityId, onProgress }: ImportOptions,
): Promise<ImportReport> {
  const inspireIds = await readInspireIds(openFile());
  const report: ImportReport = {
    authorityId:
      authorityId ?? (await findMatchingAuthority(firestore, [...inspireIds])) ?? randomUUID(),
    titleCount: inspireIds.size,
    writtenCount: 0,
    unchangedCount: 0,
    withdrawnCount: 0,
    skippedIds: [],
  };
  const previousCount = await countAuthorityTitles(firestore, report.authorityId);
  for await (const records of readBatches(openFile())) {
    await writeChangedTitles(firestore, records, report);
    onProgress?.(report);
  }
  if (previousCount > 0) {
    await removeWithdrawnTitles(firestore, inspireIds, report);
  }
  return report;
}
