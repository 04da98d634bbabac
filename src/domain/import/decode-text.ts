import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { AppError } from '../errors/app-error';
import { mapInSteps, type Steps } from '../steps';
import { createByteSource, readChunks } from '../zip/read-zip';

type Decoder = InstanceType<typeof TextDecoder>;

/** What the UTF-8 decoder returns for a byte of another encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';
const CHUNK_BYTES = 128 * 1024;

/** Text that declares no encoding is read as UTF-8, which is harmless until such text is used. */
export function hasUndecodedBytes(text: string | undefined): boolean {
  return text !== undefined && text.includes(REPLACEMENT_CHARACTER);
}

/** The encoding label of a .cpg or $DWGCODEPAGE value, such as `ANSI_1250`, `1252` or `88592`. */
export function getCodePageLabel(codePage: string): string {
  return codePage
    .trim()
    .replace(/^(?:ansi[ _]?)?(125\d)$/i, 'windows-$1')
    .replace(/^(?:iso ?)?8859[-_]?(\d+)$/i, 'iso-8859-$1')
    .replace(/^65001$/, 'utf-8');
}

export function createDecoder(encodingLabel = 'utf-8'): Decoder {
  try {
    const decoder = new TextDecoder(encodingLabel);
    // An East Asian encoding, whose tables are not bundled, fails only when it is used.
    decoder.decode(new Uint8Array());
    return decoder;
  } catch (error) {
    throw new AppError('import-encoding-unsupported', 'the declared encoding is not supported', {
      cause: error,
    });
  }
}

/** A byte-order mark overrides `encodingLabel`, as the Encoding Standard prescribes. */
export function* decodeText(bytes: Uint8Array, encodingLabel?: string): Steps<string> {
  const decoder = createDecoder(getBOMEncoding(bytes) ?? encodingLabel);
  const chunks = [...readChunks(createByteSource(bytes), { chunkBytes: CHUNK_BYTES })];
  const texts = yield* mapInSteps(chunks, (chunk) => decoder.decode(chunk, { stream: true }), 1);
  return texts.join('') + decoder.decode();
}
