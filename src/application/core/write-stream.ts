import { Zip } from 'fflate';
import type { FileWriter } from './file-store';

/** Commits `writer` after `writeContent`, or deletes its partial file on a failure. */
export async function commitOrAbort(
  writer: FileWriter,
  writeContent: () => Promise<void>,
): Promise<void> {
  try {
    await writeContent();
    await writer.commit();
  } catch (error) {
    writer.abort();
    throw error;
  }
}

/** Streams a ZIP file to `writer`. fflate buffers an entry until the previous one has ended. */
export function writeZip(
  writer: FileWriter,
  addEntries: (zip: Zip) => Promise<void>,
): Promise<void> {
  return commitOrAbort(writer, async () => {
    const zip = new Zip((error, chunk) => {
      if (error) {
        throw error;
      }
      writer.writeChunk(chunk);
    });
    await addEntries(zip);
    zip.end();
  });
}
