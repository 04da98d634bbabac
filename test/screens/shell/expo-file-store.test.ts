// Runs the real adapter on the in-memory native module that expo-file-system ships for Jest.
import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { createExpoFileStore } from '@/infrastructure/core/expo-file-store';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

let rootDirectory;
let files;

beforeEach(() => {
  rootDirectory = new Directory(Paths.document, randomUUID());
  files = createExpoFileStore(rootDirectory);
});

afterEach(() => jest.restoreAllMocks());

test('creates the parent directories of a file', async () => {
  await files.writeFile('accounts/user/note.txt', 'Gate');

  expect(await files.readText('accounts/user/note.txt')).toBe('Gate');
});

test('replaces an existing file', async () => {
  await files.writeFile('note.txt', 'Gate');

  await files.writeFile('note.txt', 'Hedge');

  expect(await files.readText('note.txt')).toBe('Hedge');
});

test('keeps the existing file when the disk is full', async () => {
  await files.writeFile('note.txt', 'Gate');
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('write failed: ENOSPC (No space left on device)');
  });

  await expect(files.writeFile('note.txt', 'Hedge')).rejects.toMatchObject({
    code: 'storage-full',
  });

  expect(await files.readText('note.txt')).toBe('Gate');
});

test('copies a file from its URI', async () => {
  await files.writeFile('picked.jpg', 'photo');

  await files.copyFromUri(files.getUri('picked.jpg'), 'records/photo.jpg');

  expect(await files.readText('records/photo.jpg')).toBe('photo');
});

test('reads a range of a file that was written in chunks', async () => {
  const writer = files.openWriter('archive.zip');
  writer.writeChunk(new Uint8Array([1, 2]));
  writer.writeChunk(new Uint8Array([3, 4]));
  await writer.commit();

  expect([...files.openReader('archive.zip').readChunk(1, 2)]).toEqual([2, 3]);
});

test('writes chunks through a file handle, which reports a full disk as an error', () => {
  jest.spyOn(File.prototype, 'open').mockReturnValue({
    writeBytes() {
      throw new Error('NSCocoaErrorDomain Code=640');
    },
  });
  const writer = files.openWriter('archive.zip');

  expect(() => writer.writeChunk(new Uint8Array([1]))).toThrow(
    expect.objectContaining({ code: 'storage-full' }),
  );
});

test('leaves no file after a launch that follows an uncommitted write', async () => {
  files.openWriter('archive.zip').writeChunk(new Uint8Array([1]));

  createExpoFileStore(rootDirectory);

  expect(rootDirectory.list()).toEqual([]);
});

test('treats a missing directory as empty', async () => {
  await files.deleteDirectory('missing');

  expect(await files.listDirectory('missing')).toEqual([]);
});
