import type { ByteSource } from '@/domain/zip/read-zip';

export interface FileWriter {
  writeChunk(bytes: Uint8Array): void;
  /** Moves the temporary file to its final path. */
  commit(): Promise<void>;
  /** Deletes the temporary file. */
  abort(): void;
}

export interface FileReader extends ByteSource {
  close(): void;
}

/**
 * Files below one root directory. Paths are relative, because iOS moves the app's container on
 * update. Every write creates the parent directories, goes to a temporary name and is then moved.
 * A failed operation rejects with `storage-full` or `storage-failed`.
 */
export interface FileStore {
  /** The current `file://` URI of `path`. Never persist it. */
  getUri(path: string): string;
  /** Resolves to null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  openReader(path: string): FileReader;
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  openWriter(path: string): FileWriter;
  /** Copies a file from a picker, the printer or another `FileStore`. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Names of the files and directories in `directoryPath`; empty when it does not exist. */
  listDirectory(directoryPath: string): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Recursive. Does nothing when the directory does not exist. */
  deleteDirectory(directoryPath: string): Promise<void>;
  getAvailableBytes(): number;
}
