import { AppError } from '../errors/app-error';
import type { Position } from '../geometry/geometry-types';
import type { Steps } from '../steps';
import { createCoordinateError } from './imported-shape';

// dxf-parser is not used because it cannot pause, drops the vertices after a vertex identifier
// (group 91), and never returns from a POLYLINE that lacks its SEQEND.

/** The groups from one group 0 up to the next. */
export interface DxfRecord {
  type: string;
  codes: number[];
  values: string[];
  /** The VERTEX records of a POLYLINE, or the ATTRIB records of an INSERT. */
  children: DxfRecord[];
}

export interface DxfBlock {
  basePosition: Position;
  entities: DxfRecord[];
}

export interface DxfDocument {
  /** The value of `$INSUNITS`; 0 where there is none. */
  unitCode: number;
  blocksByName: Map<string, DxfBlock>;
  entities: DxfRecord[];
}

/** Group codes. A y value has the code of its x value plus 10. */
export const GROUP = {
  type: 0,
  text: 1,
  name: 2,
  layer: 8,
  variableName: 9,
  x: 10,
  endX: 11,
  z: 30,
  endZ: 31,
  elevation: 38,
  radius: 40,
  xScale: 41,
  yScale: 42,
  bulge: 42,
  angle: 50,
  endAngle: 51,
  isInPaperSpace: 67,
  flags: 70,
  extrusionZ: 230,
};

const CHUNK_LENGTH = 32 * 1024;

function parseDxfNumber(text: string): number {
  const value = text.trim() === '' ? NaN : Number(text);
  if (!Number.isFinite(value)) {
    throw createCoordinateError(text.trim());
  }
  return value;
}

export function getText({ codes, values }: DxfRecord, code: number): string {
  return values[codes.indexOf(code)]?.trim() ?? '';
}

export function getNumber({ codes, values }: DxfRecord, code: number, defaultValue = 0): number {
  const index = codes.indexOf(code);
  return index < 0 ? defaultValue : parseDxfNumber(values[index]);
}

export function getPosition(record: DxfRecord, xCode = GROUP.x): Position {
  return [getNumber(record, xCode), getNumber(record, xCode + 10)];
}

/** Divides a record at each group with `code`, leaving out the groups before the first. */
export function splitRecord({ type, codes, values }: DxfRecord, code: number): DxfRecord[] {
  const records: DxfRecord[] = [];
  codes.forEach((groupCode, index) => {
    if (groupCode === code) {
      records.push({ type, codes: [], values: [], children: [] });
    }
    records[records.length - 1]?.codes.push(groupCode);
    records[records.length - 1]?.values.push(values[index]);
  });
  return records;
}

function* listRecords(text: string): Steps<DxfRecord[]> {
  const records: DxfRecord[] = [];
  let record: DxfRecord | undefined;
  let code: number | null = null;

  function readLine(line: string): void {
    if (record?.type === 'EOF') {
      return;
    }
    if (code === null) {
      code = parseInt(line, 10);
      if (Number.isNaN(code)) {
        throw new AppError('file-damaged', `recordIndex=${records.length} has a bad group code`);
      }
      return;
    }
    if (code === GROUP.type) {
      record = { type: line.trim(), codes: [], values: [], children: [] };
      records.push(record);
    } else {
      record?.codes.push(code);
      record?.values.push(line);
    }
    code = null;
  }

  const lineBreak = /\r*\n|\r/.exec(text)?.[0] ?? '\n';
  let startIndex = 0;
  while (startIndex < text.length) {
    const breakIndex = text.indexOf(lineBreak, startIndex + CHUNK_LENGTH);
    const endIndex = breakIndex < 0 ? text.length : breakIndex;
    text.slice(startIndex, endIndex).split(lineBreak).forEach(readLine);
    startIndex = endIndex + lineBreak.length;
    yield endIndex / text.length;
  }
  return records;
}

function findUnitCode(section: DxfRecord): number | undefined {
  const variable = splitRecord(section, GROUP.variableName).find(
    (record) => getText(record, GROUP.variableName) === '$INSUNITS',
  );
  return variable && getNumber(variable, GROUP.flags);
}

/** Reads the sections of a text DXF file. Throws `file-damaged` where it is cut off. */
export function* parseDxfDocument(text: string): Steps<DxfDocument> {
  const records = yield* listRecords(text);
  if (!['EOF', 'ENDSEC'].includes(records.at(-1)?.type ?? '')) {
    throw new AppError('file-damaged', 'DXF text ends inside a section');
  }
  const document: DxfDocument = {
    unitCode: 0,
    blocksByName: new Map(),
    entities: [],
  };
  /** Receives the records of the current section or block. */
  let entities: DxfRecord[] = [];
  for (const record of records) {
    if (record.type === 'SECTION') {
      entities = getText(record, GROUP.name) === 'ENTITIES' ? document.entities : [];
      document.unitCode = findUnitCode(record) ?? document.unitCode;
    } else if (record.type === 'BLOCK') {
      entities = [];
      const block = { basePosition: getPosition(record), entities };
      document.blocksByName.set(getText(record, GROUP.name), block);
    } else if (record.type === 'VERTEX' || record.type === 'ATTRIB') {
      entities.at(-1)?.children.push(record);
    } else if (!['SEQEND', 'ENDBLK', 'ENDSEC', 'EOF'].includes(record.type)) {
      entities.push(record);
    }
  }
  return document;
}
