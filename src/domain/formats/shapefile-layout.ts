// From the ESRI Shapefile Technical Description (1998) and the dBASE III table format.

export const SHP_FILE_CODE = 9994;
export const SHP_HEADER_BYTES = 100;
export const SHP_HEADER_OFFSETS = { fileLength: 24, version: 28, shapeType: 32, box: 36 };
export const SHP_RECORD_HEADER_BYTES = 8;
/** Lengths and offsets are counted in 16-bit words. */
export const SHP_WORD_BYTES = 2;
export const SHP_POSITION_BYTES = 16;
/** A type with heights is 10 greater, and one with measures 20 greater. */
export const SHP_TYPES = { null: 0, point: 1, line: 3, polygon: 5, multiPoint: 8 };
/** Offsets in the content of a line or polygon record. */
export const SHP_PATH_OFFSETS = { box: 4, partCount: 36, pointCount: 40, partIndexes: 44 };

/** The size of the table header and of each field descriptor. */
export const DBF_BLOCK_BYTES = 32;
export const DBF_HEADER_OFFSETS = { recordCount: 4, headerBytes: 8, recordBytes: 10 };
export const DBF_FIELD_OFFSETS = { type: 11, widthBytes: 16, decimalCount: 17 };
export const DBF_HEADER_TERMINATOR = 0x0d;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
