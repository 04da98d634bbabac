// The child process of capped-memory.test.ts. Its files are on disk, as they are on a phone.
import fs from 'node:fs';
import path from 'node:path';
import { exportArchive } from '../../../src/application/archive/export-archive';
import { importArchive } from '../../../src/application/archive/import-archive';
import { readImportFile } from '../../../src/domain/import/read-import-file';

const [rootDirectory] = process.argv.slice(2);

function getUri(relativePath) {
  const filePath = path.join(rootDirectory, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

function openReader(relativePath) {
  const descriptor = fs.openSync(getUri(relativePath), 'r');
  return {
    sizeBytes: fs.fstatSync(descriptor).size,
    readChunk: (offset, byteCount) => {
      const chunk = new Uint8Array(byteCount);
      fs.readSync(descriptor, chunk, 0, byteCount, offset);
      return chunk;
    },
    close: () => fs.closeSync(descriptor),
  };
}

function openWriter(relativePath) {
  const descriptor = fs.openSync(getUri(relativePath), 'w');
  const closeFile = () => fs.closeSync(descriptor);
  return {
    writeChunk: (chunk) => fs.writeSync(descriptor, chunk),
    commit: closeFile,
    abort: closeFile,
  };
}

const diskFiles = {
  getUri,
  openReader,
  openWriter,
  getFileSize: async (relativePath) => fs.statSync(getUri(relativePath)).size,
  copyFromUri: async (uri, relativePath) => fs.linkSync(uri, getUri(relativePath)),
  deleteDirectory: async (relativePath) =>
    fs.rmSync(getUri(relativePath), { recursive: true, force: true }),
};

const services = {
  cacheFiles: diskFiles,
  documentFiles: diskFiles,
  attachments: { getLocalPath: async () => 'photo.jpg' },
  projects: { importProject: async ({ project }) => project },
  crashReporter: { reportError: console.error },
};

function importArchiveFile(uri, reportProgress = async () => undefined) {
  return importArchive(services, { uri, sizeBytes: fs.statSync(uri).size }, reportProgress);
}

/** The heap cap does not apply to array buffers, so their live size is measured. */
async function measureRoundTripBytes(content) {
  const samplesBytes = [];
  async function sampleAtLastChunk(fraction) {
    if (fraction === 1) {
      // The second collection waits until the array buffers of the first have been released.
      globalThis.gc();
      globalThis.gc();
      const { heapUsed, arrayBuffers } = process.memoryUsage();
      samplesBytes.push(heapUsed + arrayBuffers);
    }
  }
  const uri = await exportArchive(services, {
    uid: 'user-1',
    content,
    reportProgress: sampleAtLastChunk,
  });
  await importArchiveFile(uri, sampleAtLastChunk);
  return Math.max(...samplesBytes);
}

function countImportedPoints(uri) {
  const [{ shapes }] = readImportFile(fs.readFileSync(uri), 'GB');
  return shapes.reduce((count, shape) => count + shape.points.length, 0);
}

const OPERATIONS = { importArchiveFile, measureRoundTripBytes, countImportedPoints };

process.on('message', async ({ operation, input }) => {
  try {
    process.send({ result: await OPERATIONS[operation](input) });
  } catch (error) {
    process.send({ errorCode: error.code ?? error.stack });
  }
});
