import { strToU8 } from 'fflate';
import { abbreviateText } from '../format/abbreviate-text';
import {
  createDataView,
  DBF_BLOCK_BYTES,
  DBF_FIELD_OFFSETS,
  DBF_HEADER_OFFSETS,
  DBF_HEADER_TERMINATOR,
} from '../formats/shapefile-layout';
import { formatDecimal } from '../geodesy/format-coordinate';
import type { Attributes } from './attributes';

export interface DbfField {
  /** At most 10 ASCII characters. */
  name: string;
  attribute: string;
  /** Present for a numeric field. */
  decimalCount?: number;
}

/** dBASE III, last updated on 1 January 2000. Readers ignore the date but need a valid one. */
const VERSION_AND_DATE = [3, 100, 1, 1];
const END_OF_FILE = 0x1a;
const SPACE = 0x20;
const MAX_TEXT_BYTES = 254;
const MIN_FIELD_BYTES = 9;

/** Text that is too long for a field ends with an ellipsis. */
function encodeText(text: string): Uint8Array {
  let maxLength = MAX_TEXT_BYTES;
  let bytes = strToU8(abbreviateText(text, maxLength));
  while (bytes.length > MAX_TEXT_BYTES) {
    maxLength -= 1;
    bytes = strToU8(abbreviateText(text, maxLength));
  }
  return bytes;
}

/** The UTF-8 cells of one record. */
export function encodeDbfRow(fields: readonly DbfField[], attributes: Attributes): Uint8Array[] {
  return fields.map(({ attribute, decimalCount = 0 }) => {
    const value = attributes[attribute] ?? '';
    return encodeText(typeof value === 'number' ? formatDecimal(value, decimalCount) : value);
  });
}

export function encodeDbf(fields: readonly DbfField[], rows: readonly Uint8Array[][]): Uint8Array {
  const widths = fields.map((_field, index) =>
    rows.reduce((width, cells) => Math.max(width, cells[index].length), MIN_FIELD_BYTES),
  );
  const headerBytes = DBF_BLOCK_BYTES * (fields.length + 1) + 1;
  // The first byte of a record is its deletion flag.
  const recordBytes = widths.reduce((sum, width) => sum + width, 1);
  const bytes = new Uint8Array(headerBytes + recordBytes * rows.length + 1);
  const view = createDataView(bytes);
  bytes.set(VERSION_AND_DATE);
  view.setUint32(DBF_HEADER_OFFSETS.recordCount, rows.length, true);
  view.setUint16(DBF_HEADER_OFFSETS.headerBytes, headerBytes, true);
  view.setUint16(DBF_HEADER_OFFSETS.recordBytes, recordBytes, true);
  bytes[headerBytes - 1] = DBF_HEADER_TERMINATOR;
  bytes.fill(SPACE, headerBytes);
  bytes[bytes.length - 1] = END_OF_FILE;

  let fieldOffset = 1;
  fields.forEach(({ name, decimalCount }, index) => {
    const isNumeric = decimalCount !== undefined;
    const descriptor = bytes.subarray(DBF_BLOCK_BYTES * (index + 1));
    descriptor.set(strToU8(name));
    descriptor.set(strToU8(isNumeric ? 'N' : 'C'), DBF_FIELD_OFFSETS.type);
    descriptor[DBF_FIELD_OFFSETS.widthBytes] = widths[index];
    descriptor[DBF_FIELD_OFFSETS.decimalCount] = decimalCount ?? 0;
    rows.forEach((cells, rowIndex) => {
      const paddingBytes = isNumeric ? widths[index] - cells[index].length : 0;
      bytes.set(cells[index], headerBytes + recordBytes * rowIndex + fieldOffset + paddingBytes);
    });
    fieldOffset += widths[index];
  });
  return bytes;
}
