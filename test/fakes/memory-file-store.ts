import { strFromU8, strToU8 } from 'fflate';
import type { FileReader, FileStore, FileWriter } from '@/application/core/file-store';
import { AppError } from '@/domain/errors/app-error';
import { FakeDisk } from './fake-disk';

interface MemoryFileStoreOptions {
  rootUri?: string;
  disk?: FakeDisk;
  /** Reads the source of `copyFromUri`. */
  readUri?: (uri: string) => Promise<Uint8Array>;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  /** The path of every read, in order. */
  readonly readPaths: string[] = [];
  /** Assign another value to simulate the container move of an iOS update. */
  rootUri: string;
  private readonly disk: FakeDisk;
  private readonly readUri: (uri: string) => Promise<Uint8Array>;

  constructor({
    rootUri = 'file:///documents',
    disk = new FakeDisk(),
    readUri,
  }: MemoryFileStoreOptions = {}) {
    this.rootUri = rootUri;
    this.disk = disk;
    this.readUri = readUri ?? ((uri) => this.readBytes(this.getPath(uri)));
  }

  getUri(path: string): string {
    return `${this.rootUri}/${encodeURI(path)}`;
  }

  getPath(uri: string): string {
    return decodeURI(uri.replace(`${this.rootUri}/`, ''));
  }

  async getFileSize(path: string): Promise<number | null> {
    return this.files.get(path)?.length ?? null;
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return this.getBytes(path);
  }

  async readText(path: string): Promise<string> {
    return strFromU8(this.getBytes(path));
  }

  openReader(path: string): FileReader {
    const bytes = this.getBytes(path);
    return {
      sizeBytes: bytes.length,
      readChunk: (offset, byteCount) => bytes.slice(offset, offset + byteCount),
      close: () => undefined,
    };
  }

  async writeFile(path: string, content: string | Uint8Array): Promise<void> {
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    this.disk.recordWrite(bytes.length);
    await this.storeFile(path, bytes);
  }

  openWriter(path: string): FileWriter {
    const chunks: Uint8Array[] = [];
    return {
      writeChunk: (bytes) => {
        this.disk.recordWrite(bytes.length);
        chunks.push(bytes.slice());
      },
      commit: async () => {
        this.disk.recordWrite(0);
        await this.storeFile(path, concatenateChunks(chunks));
      },
      abort: () => undefined,
    };
  }

  async copyFromUri(sourceUri: string, path: string): Promise<void> {
    await this.writeFile(path, await this.readUri(sourceUri));
  }

  async listDirectory(directoryPath: string): Promise<string[]> {
    const names = this.listPaths(directoryPath).map(
      (path) => path.slice(directoryPath.length + 1).split('/')[0],
    );
    return [...new Set(names)];
  }

  async deleteFile(path: string): Promise<void> {
    this.disk.recordWrite(0);
    this.disk.availableBytes += this.files.get(path)?.length ?? 0;
    this.files.delete(path);
  }

  async deleteDirectory(directoryPath: string): Promise<void> {
    for (const path of this.listPaths(directoryPath)) {
      await this.deleteFile(path);
    }
  }

  getAvailableBytes(): number {
    return this.disk.availableBytes;
  }

  listPaths(directoryPath: string): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  protected async storeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.files.set(path, bytes);
  }

  private getBytes(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new AppError('storage-failed', `no file exists at path=${path}`);
    }
    this.readPaths.push(path);
    return bytes;
  }
}
