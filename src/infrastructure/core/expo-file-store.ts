import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileReader, FileStore, FileWriter } from '@/application/core/file-store';
import { createStorageError, runStorageOperation } from './storage-error';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

async function moveFile(source: File, destination: File): Promise<void> {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

function openFileReader(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    readChunk: (offset, byteCount) => {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    close: () => handle.close(),
  };
}

function openFileWriter(temporaryFile: File, destination: File): FileWriter {
  temporaryFile.create();
  // `move` changes the URI of `temporaryFile`, and `abort` must never delete a committed file.
  const temporaryUri = temporaryFile.uri;
  // On a full disk, `File.write` with `append` raises an Objective-C exception that ends the app.
  const handle = temporaryFile.open(FileMode.WriteOnly);
  let isOpen = true;

  function closeHandle(): void {
    if (isOpen) {
      isOpen = false;
      handle.close();
    }
  }

  return {
    writeChunk: (bytes) => {
      try {
        handle.writeBytes(bytes);
      } catch (cause) {
        throw createStorageError('writeChunk', cause);
      }
    },
    commit: () =>
      runStorageOperation('commit', () => {
        closeHandle();
        return moveFile(temporaryFile, destination);
      }),
    abort: () => {
      closeHandle();
      deleteIfPresent(new File(temporaryUri));
    },
  };
}

export function createExpoFileStore(rootDirectory: Directory): FileStore {
  const temporaryDirectory = new Directory(rootDirectory, 'temporary');
  // Files here belong to writes that the end of the previous process interrupted.
  deleteIfPresent(temporaryDirectory);

  const getFile = (path: string): File => new File(rootDirectory, path);

  function getTemporaryFile(): File {
    temporaryDirectory.create({ intermediates: true, idempotent: true });
    return new File(temporaryDirectory, randomUUID());
  }

  async function writeAtomically(
    path: string,
    fillFile: (file: File) => void | Promise<void>,
  ): Promise<void> {
    const temporaryFile = getTemporaryFile();
    try {
      await fillFile(temporaryFile);
      await moveFile(temporaryFile, getFile(path));
    } catch (error) {
      deleteIfPresent(temporaryFile);
      throw error;
    }
  }

  return {
    getUri: (path) => getFile(path).uri,
    getFileSize: (path) =>
      runStorageOperation('getFileSize', () => {
        const file = getFile(path);
        return file.exists ? file.size : null;
      }),
    readBytes: (path) => runStorageOperation('readBytes', () => getFile(path).bytes()),
    readText: (path) => runStorageOperation('readText', () => getFile(path).text()),
    openReader: (path) => openFileReader(getFile(path)),
    writeFile: (path, content) =>
      runStorageOperation('writeFile', () =>
        writeAtomically(path, (file) => {
          file.create();
          file.write(content);
        }),
      ),
    openWriter: (path) => openFileWriter(getTemporaryFile(), getFile(path)),
    copyFromUri: (sourceUri, path) =>
      runStorageOperation('copyFromUri', () =>
        writeAtomically(path, (file) => new File(sourceUri).copy(file)),
      ),
    listDirectory: (directoryPath) =>
      runStorageOperation('listDirectory', () => {
        const directory = new Directory(rootDirectory, directoryPath);
        return directory.exists ? directory.list().map((entry) => entry.name) : [];
      }),
    deleteFile: (path) => runStorageOperation('deleteFile', () => deleteIfPresent(getFile(path))),
    deleteDirectory: (directoryPath) =>
      runStorageOperation('deleteDirectory', () =>
        deleteIfPresent(new Directory(rootDirectory, directoryPath)),
      ),
    getAvailableBytes: () => Paths.availableDiskSpace,
  };
}
