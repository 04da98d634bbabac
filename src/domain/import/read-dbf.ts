import { AppError } from '../errors/app-error';
import {
  createDataView,
  DBF_BLOCK_BYTES,
  DBF_FIELD_OFFSETS,
  DBF_HEADER_OFFSETS,
  DBF_HEADER_TERMINATOR,
} from '../formats/shapefile-layout';
import { createDecoder } from './decode-text';
import type { SourceFeature } from './source-layer';

export interface DbfTable {
  recordCount: number;
  /** Null for a record that is marked as deleted. */
  readRecord(index: number): SourceFeature['attributes'] | null;
}

interface Field {
  name: string;
  isNumeric: boolean;
  startOffset: number;
  endOffset: number;
}

const DELETED_FLAG = 0x2a;

/** `12.500` becomes `12.5`. Asterisks stand for a missing number. */
function shortenNumber(text: string): string {
  return text.includes('.') ? String(Number(text)) : text.replace(/^\*+$/, '');
}

/** Opens the attribute table of a Shapefile. */
export function openDbf(bytes: Uint8Array, encodingLabel: string | undefined): DbfTable {
  if (bytes.length < DBF_BLOCK_BYTES) {
    throw new AppError('file-damaged', `.dbf file has only sizeBytes=${bytes.length}`);
  }
  const view = createDataView(bytes);
  const recordCount = view.getUint32(DBF_HEADER_OFFSETS.recordCount, true);
  const headerBytes = view.getUint16(DBF_HEADER_OFFSETS.headerBytes, true);
  const recordBytes = view.getUint16(DBF_HEADER_OFFSETS.recordBytes, true);
  if (headerBytes + recordCount * recordBytes > bytes.length) {
    throw new AppError('file-damaged', `.dbf file is too short for recordCount=${recordCount}`);
  }

  const decoder = createDecoder(encodingLabel);
  const readText = (cell: Uint8Array): string => decoder.decode(cell).split('\0', 1)[0].trim();
  const fields: Field[] = [];
  let descriptor = bytes.subarray(DBF_BLOCK_BYTES, headerBytes);
  while (descriptor.length >= DBF_BLOCK_BYTES && descriptor[0] !== DBF_HEADER_TERMINATOR) {
    // The first byte of a record is its deletion flag.
    const startOffset = fields.at(-1)?.endOffset ?? 1;
    fields.push({
      name: readText(descriptor.subarray(0, DBF_FIELD_OFFSETS.type)),
      isNumeric: ['N', 'F'].includes(String.fromCharCode(descriptor[DBF_FIELD_OFFSETS.type])),
      startOffset,
      endOffset: startOffset + descriptor[DBF_FIELD_OFFSETS.widthBytes],
    });
    descriptor = descriptor.subarray(DBF_BLOCK_BYTES);
  }
  const storedFields = fields.filter(
    ({ startOffset, endOffset }) => startOffset < endOffset && endOffset <= recordBytes,
  );

  function readRecord(index: number): SourceFeature['attributes'] | null {
    const record = bytes.subarray(headerBytes + index * recordBytes);
    const entries = storedFields.map(({ name, isNumeric, startOffset, endOffset }) => {
      const text = readText(record.subarray(startOffset, endOffset));
      return [name, isNumeric ? shortenNumber(text) : text];
    });
    return record[0] === DELETED_FLAG ? null : Object.fromEntries(entries);
  }

  return { recordCount, readRecord };
}
