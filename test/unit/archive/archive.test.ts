import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { exportArchive } from '@/application/archive/export-archive';
import { importArchive } from '@/application/archive/import-archive';
import { ARCHIVE_LIMITS, assertArchiveLimits } from '@/domain/archive/archive-format';
import { readArchive } from '@/domain/archive/read-archive';
import { AppError } from '@/domain/errors/app-error';
import { createByteSource } from '@/domain/zip/read-zip';
import { startProjectDevice } from '../../support/project-device';
import { createTestProject } from '../../support/screens/test-projects';
import { createTestDrawingDraft, createTestParcel } from '../../support/test-parcels';

const CHUNK_BYTES = 256 * 1024;
/** A .docx is itself a ZIP file, so its bytes contain ZIP signatures. */
const DOCUMENT_BYTES = zipSync(
  { 'word/document.xml': randomBytes(2.5 * CHUNK_BYTES) },
  { level: 0 },
);
const ignoreProgress = async () => undefined;

async function createSourceProject(device) {
  const { project, parcels, attachments } = await createTestProject(device, {
    name: 'Farm North / Lot 2',
    parcels: [await createTestParcel()],
    drawings: [await createTestDrawingDraft()],
    notes: ['The gate is locked.'],
    photoCount: 1,
  });
  await device.cacheFiles.writeFile('picked', DOCUMENT_BYTES);
  await device.attachments.addAttachment(project.id, {
    type: 'document',
    fileName: 'Deed.docx',
    mime: 'application/octet-stream',
    uri: device.cacheFiles.getUri('picked'),
  });
  await device.cornerRecords.addCornerRecord(project.id, {
    itemId: parcels[0].id,
    cornerNumber: 1,
    cornerPosition: { lat: 51.5, lon: -0.12 },
    status: 'found',
    markerType: 'stone',
    note: '',
    photoId: attachments[0].id,
    recordedAt: 1,
    measurement: null,
  });
  return device.projects.loadProjectContent(project.id);
}

async function exportBytes(device, content) {
  const request = { uid: 'user-1', content, reportProgress: ignoreProgress };
  return device.readUri(await exportArchive(device, request));
}

async function importBytes(device, bytes, reportProgress = ignoreProgress) {
  device.filePicker.queueFile('Farm.zip', bytes);
  const project = await importArchive(device, await device.filePicker.pickFile(), reportProgress);
  return device.projects.loadProjectContent(project.id);
}

async function readDocument(device, { attachments }) {
  const { id } = attachments.find(({ type }) => type === 'document');
  return device.documentFiles.readBytes(await device.attachments.getLocalPath(id));
}

let sourceContent;
let archiveBytes;

beforeAll(async () => {
  const device = await startProjectDevice();
  sourceContent = await createSourceProject(device);
  archiveBytes = await exportBytes(device, sourceContent);
});

function editEntries(changes) {
  const entries = Object.entries({ ...unzipSync(archiveBytes), ...changes });
  return zipSync(Object.fromEntries(entries.filter(([, bytes]) => bytes !== null)));
}

function editManifest(changes) {
  const manifest = JSON.parse(strFromU8(unzipSync(archiveBytes)['manifest.json']));
  return editEntries({ 'manifest.json': strToU8(JSON.stringify({ ...manifest, ...changes })) });
}

function invertByte(index) {
  return archiveBytes.with(index, ~archiveBytes[index]);
}

describe('on another phone', () => {
  it('restores every item', async () => {
    const content = await importBytes(await startProjectDevice({ uid: 'user-2' }), archiveBytes);
    expect(content).toMatchObject({
      project: { name: 'Farm North / Lot 2' },
      parcels: [{ snapshot: sourceContent.parcels[0].snapshot }],
      drawings: [{ name: 'Paddock', points: sourceContent.drawings[0].points }],
      notes: [{ text: 'The gate is locked.' }],
    });
  });

  it('keeps a corner record linked to its parcel and photo', async () => {
    const content = await importBytes(await startProjectDevice(), archiveBytes);
    const photo = content.attachments.find(({ type }) => type === 'photo');
    expect(content.cornerRecords).toMatchObject([
      { itemId: content.parcels[0].id, photoId: photo.id },
    ]);
  });

  it.each([
    ['as exported', () => archiveBytes],
    ['zipped again inside a directory', () => zipSync({ 'Farm North': unzipSync(archiveBytes) })],
    ['recompressed by another program', () => editEntries({ '__MACOSX/._x': strToU8('x') })],
  ])('restores a document from an archive %s', async (_name, createBytes) => {
    const device = await startProjectDevice();
    const content = await importBytes(device, createBytes());
    expect(Buffer.compare(await readDocument(device, content), DOCUMENT_BYTES)).toBe(0);
  });

  it('applies the project limit of the free plan', async () => {
    const device = await startProjectDevice({ plan: 'free' });
    await device.projects.createProject('Existing');
    await expect(importBytes(device, archiveBytes)).rejects.toMatchObject({
      code: 'project-limit-reached',
    });
  });
});

describe('a refused archive', () => {
  it.each([
    ['text', () => strToU8('not a ZIP file'), 'archive-unrecognised'],
    ['a truncated file', () => archiveBytes.slice(0, -100), 'file-damaged'],
    ['a changed byte in a document', () => invertByte(CHUNK_BYTES), 'file-damaged'],
    [
      'a missing entry',
      () => editEntries({ [`parcels/${sourceContent.parcels[0].id}.json`]: null }),
      'file-damaged',
    ],
    ['an invalid record', () => editManifest({ notes: [{ text: 1 }] }), 'file-damaged'],
    ['another ZIP file', () => DOCUMENT_BYTES, 'archive-unrecognised'],
    [
      'a newer version',
      () => editManifest({ version: 1000, project: null }),
      'archive-version-unsupported',
    ],
    [
      'a parent directory path',
      () => editEntries({ 'files/../../x': strToU8('x') }),
      'archive-unsafe',
    ],
    ['an absolute path', () => editEntries({ '/x': strToU8('x') }), 'archive-unsafe'],
    ['a Windows path', () => editEntries({ '..\\x': strToU8('x') }), 'archive-unsafe'],
    [
      'an oversized entry',
      () => editEntries({ x: new Uint8Array(ARCHIVE_LIMITS.entryBytes + 1) }),
      'archive-too-large',
    ],
  ])('changes nothing for %s', async (_name, createBytes, code) => {
    const device = await startProjectDevice();
    await expect(importBytes(device, createBytes())).rejects.toMatchObject({ code });
    expect(await device.projects.listProjects()).toEqual([]);
    expect(device.documentFiles.files.size).toBe(0);
    expect(device.cacheFiles.listPaths('archive-import')).toEqual([]);
  });

  it('has a typed error, or unchanged records, whichever byte is damaged', async () => {
    const indexArbitrary = fc.oneof(
      fc.nat(3000),
      fc.nat(600).map((offset) => archiveBytes.length - 1 - offset),
    );
    const readContent = async (bytes) => readArchive(createByteSource(bytes)).content;
    const expectedContent = await readContent(archiveBytes);
    await fc.assert(
      fc.asyncProperty(indexArbitrary, (index) =>
        readContent(invertByte(index)).then(
          (content) => void expect(content).toEqual(expectedContent),
          (error) => void expect(error).toBeInstanceOf(AppError),
        ),
      ),
      { numRuns: 500 },
    );
  });
});

describe('limits', () => {
  const createEntries = (count, expandedBytes) =>
    Array(count).fill({ path: 'files/x', expandedBytes });

  it('accept 5,000 entries that expand to 2,000 MB', () => {
    const entryBytes = Math.floor(ARCHIVE_LIMITS.expandedBytes / 5000);
    expect(() => assertArchiveLimits(createEntries(5000, entryBytes))).not.toThrow();
  });

  it.each([
    [createEntries(5001, 1), 'archive-too-many-entries', 5000],
    [createEntries(1000, ARCHIVE_LIMITS.entryBytes), 'archive-too-large', 2000],
  ])('are named in the error (%#)', (entries, code, limit) => {
    expect(() => assertArchiveLimits(entries)).toThrow(
      expect.objectContaining({ code, details: { limit } }),
    );
  });
});

describe('export', () => {
  it('writes files in bounded chunks', async () => {
    const device = await startProjectDevice();
    const content = await createSourceProject(device);
    const recordWrite = vi.spyOn(device.disk, 'recordWrite');
    await exportBytes(device, content);
    expect(Math.max(...recordWrite.mock.calls.flat())).toBe(CHUNK_BYTES);
  });

  it('keeps the record of a file that is on another device', async () => {
    const device = await startProjectDevice();
    const content = await createTestProject(device, { photoCount: 1 });
    device.documentFiles.files.clear();
    const archive = readArchive(createByteSource(await exportBytes(device, content)));
    expect(archive.content.attachments).toHaveLength(1);
    expect(archive.fileEntries.size).toBe(0);
  });

  it('leaves no archive when the disk fills', async () => {
    const device = await startProjectDevice();
    const content = await createSourceProject(device);
    device.disk.availableBytes = CHUNK_BYTES;
    await expect(exportBytes(device, content)).rejects.toMatchObject({ code: 'storage-full' });
    expect(device.cacheFiles.listPaths('accounts')).toEqual([]);
  });
});

describe('an interrupted import', () => {
  it('stores nothing when it is cancelled', async () => {
    const device = await startProjectDevice();
    const cancelImport = () => Promise.reject(new Error('cancelled'));
    await expect(importBytes(device, archiveBytes, cancelImport)).rejects.toThrow('cancelled');
    expect(await device.projects.listProjects()).toEqual([]);
  });

  it('leaves the whole project or none, at every write', async () => {
    let isConfirmed = false;
    for (let writeCount = 0; !isConfirmed; writeCount++) {
      const device = await startProjectDevice();
      device.disk.failAfterWrites(writeCount);
      isConfirmed = await importBytes(device, archiveBytes).then(Boolean, (error) => {
        expect(error.code).toBe('storage-failed');
        return false;
      });
      await device.restart();

      const [project] = await device.projects.listProjects();
      if (project || isConfirmed) {
        const content = await device.projects.loadProjectContent(project.id);
        expect(Object.values(content).flat()).toHaveLength(
          Object.values(sourceContent).flat().length,
        );
        expect(Buffer.compare(await readDocument(device, content), DOCUMENT_BYTES)).toBe(0);
      }
    }
  });
});
