// Runs archives and imports in a child process whose heap is capped.
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { constants, deflateRawSync } from 'node:zlib';
import { strToU8, zipSync } from 'fflate';
import { afterAll, describe, expect, it } from 'vitest';
import { ARCHIVE_LIMITS, listRecordEntries } from '@/domain/archive/archive-format';
import { BYTES_PER_MB } from '@/domain/limits';

const MAX_HEAP_MB = 256;

const directory = await mkdtemp(path.join(tmpdir(), 'merestone-capped-'));
const worker = fork(path.join(import.meta.dirname, 'capped-memory-worker.ts'), [directory], {
  execArgv: ['--import', 'tsx', '--expose-gc', `--max-old-space-size=${MAX_HEAP_MB}`],
});
const workerExit = once(worker, 'exit').then(() => [{ errorCode: 'worker-exited' }]);
afterAll(async () => {
  worker.kill();
  await rm(directory, { recursive: true });
});

async function runInWorker(operation, input) {
  worker.send({ operation, input });
  const [response] = await Promise.race([once(worker, 'message'), workerExit]);
  return response;
}

async function writeInputFile(content) {
  const filePath = path.join(directory, randomUUID());
  await writeFile(filePath, content);
  return filePath;
}

function createEntity(fields) {
  return {
    id: randomUUID(),
    projectId: randomUUID(),
    createdAt: 1,
    updatedAt: 1,
    deletedAt: null,
    ...fields,
  };
}

function createContent(items) {
  const project = createEntity({ name: 'Farm' });
  return {
    project,
    parcels: [],
    drawings: [],
    notes: [],
    cornerRecords: [],
    attachments: [],
    ...items,
  };
}

function createArchive(items) {
  const entries = listRecordEntries(createContent(items), []);
  return zipSync(
    Object.fromEntries(entries.map((entry) => [entry.path, strToU8(JSON.stringify(entry.value))])),
    { level: 0 },
  );
}

/** A ZIP file of one deflated entry that expands to 1 GB, whatever `declaredBytes` says. */
function createZipBomb(entryPath, declaredBytes) {
  const block = deflateRawSync(Buffer.alloc(BYTES_PER_MB), { finishFlush: constants.Z_FULL_FLUSH });
  const zip = Buffer.from(
    zipSync({ [entryPath]: Buffer.concat(Array(1024).fill(block)) }, { level: 0 }),
  );
  const directoryOffset = zip.lastIndexOf('PK\x01\x02');
  const deflateMethod = 8;
  zip.writeUInt16LE(deflateMethod, directoryOffset + 10);
  zip.writeUInt32LE(declaredBytes, directoryOffset + 24);
  return zip;
}

describe('an archive', () => {
  async function measureRoundTripMb(photoCount) {
    const photo = {
      type: 'photo',
      fileName: 'photo.jpg',
      mime: 'image/jpeg',
      sizeBytes: BYTES_PER_MB,
      remoteKey: null,
    };
    const attachments = Array.from({ length: photoCount }, () => createEntity(photo));
    const { result } = await runInWorker('measureRoundTripBytes', createContent({ attachments }));
    return result / BYTES_PER_MB;
  }

  it('needs no more memory for 50 photos of 1 MB than for 5', async () => {
    await writeFile(path.join(directory, 'photo.jpg'), Buffer.alloc(BYTES_PER_MB));

    const baselineMb = await measureRoundTripMb(5);

    expect(await measureRoundTripMb(50)).toBeLessThan(baselineMb + 3);
  });

  it('is refused at ten times the size limit', async () => {
    const sparseFilePath = await writeInputFile('');
    await truncate(sparseFilePath, 10 * ARCHIVE_LIMITS.fileBytes);

    expect(await runInWorker('importArchiveFile', sparseFilePath)).toEqual({
      errorCode: 'archive-too-large',
    });
  });

  it.each([
    ['an entry of 1 GB', () => createZipBomb('manifest.json', 2 ** 30), 'archive-too-large'],
    [
      'an entry that understates its size',
      () => createZipBomb('manifest.json', 1000),
      'file-damaged',
    ],
    [
      '50,000 entries',
      () => zipSync({ ...Array(50_000).fill(new Uint8Array()) }, { level: 0 }),
      'archive-too-many-entries',
    ],
    [
      'a million invalid notes',
      () => createArchive({ notes: Array(1e6).fill({}) }),
      'file-damaged',
    ],
    [
      'a drawing of a million invalid points',
      () =>
        createArchive({
          drawings: [createEntity({ points: Array(1e6).fill({}), holes: [Array(1e6).fill({})] })],
        }),
      'file-damaged',
    ],
  ])('is refused with %s', async (_description, createBytes, errorCode) => {
    expect(await runInWorker('importArchiveFile', await writeInputFile(createBytes()))).toEqual({
      errorCode,
    });
  });
});

describe('an import file', () => {
  it('is read at the limit of 50,000 points', async () => {
    const point =
      '<trkpt lat="51.507351" lon="-0.127758"><ele>12.5</ele><time>2026-06-15T12:00:00Z</time></trkpt>';
    const track = `<trk><trkseg>${point.repeat(5000)}</trkseg></trk>`;

    expect(
      await runInWorker(
        'countImportedPoints',
        await writeInputFile(`<gpx>${track.repeat(10)}</gpx>`),
      ),
    ).toEqual({ result: 50_000 });
  });

  it.each([
    ['50 MB of text', () => '1,2\n'.repeat(13e6), 'import-too-large'],
    ['a KML entry of 1 GB', () => createZipBomb('doc.kml', 2 ** 30), 'import-too-large'],
    ['a KML entry that understates its size', () => createZipBomb('doc.kml', 1000), 'file-damaged'],
    ['a million XML elements', () => `<kml>${'<a/>'.repeat(1e6)}</kml>`, 'import-empty'],
    [
      'a million KML coordinates',
      () =>
        `<Placemark><LineString><coordinates>${'1,2 '.repeat(1e6)}</coordinates></LineString></Placemark>`,
      'import-too-many-points',
    ],
    ['a million rows', () => '1,2\n'.repeat(1e6), 'import-too-many-points'],
    [
      '800,000 GeoJSON positions',
      () => JSON.stringify({ type: 'MultiPoint', coordinates: Array(8e5).fill([1, 2]) }),
      'import-too-many-points',
    ],
    [
      'a million invalid features',
      () => JSON.stringify({ features: Array(1e6).fill({}) }),
      'file-damaged',
    ],
  ])('is refused with %s', async (_description, createBytes, errorCode) => {
    expect(await runInWorker('countImportedPoints', await writeInputFile(createBytes()))).toEqual({
      errorCode,
    });
  });
});
