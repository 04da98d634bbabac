import fc from 'fast-check';
import { deflateSync, strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { AppError } from '@/domain/errors/app-error';
import { LIMITS } from '@/domain/limits';
import { hasOutlineChanged } from '@/domain/project/compare-outlines';
import { compressJson, decompressJson, MAX_EXPANDED_BYTES } from '@/domain/records/compressed-json';
import {
  decodeDrawingGeometry,
  decodeSnapshot,
  encodeDrawingGeometry,
  encodeSnapshot,
} from '@/domain/records/geometry-codec';
import { createJaggedRing } from '../../support/project-fixtures';
import { createRectangle, createTestParcel, SQUARE_S } from '../../support/test-parcels';

function computeMaxDifference(first, second) {
  const secondValues = second.coordinates.flat(3);
  return first.coordinates
    .flat(3)
    .reduce((max, value, index) => Math.max(max, Math.abs(value - secondValues[index])), 0);
}

describe('snapshot encoding', () => {
  it('keeps millimetre grid coordinates of parts and holes unchanged', async () => {
    const parcel = await createTestParcel({
      parts: [
        [SQUARE_S, createRectangle(530_010.125, 180_010.375, 20)],
        [createRectangle(531_000.001, 180_000.999, 50)],
      ],
    });

    expect(decodeSnapshot(encodeSnapshot(parcel)).nationalGeometry).toEqual(
      parcel.nationalGeometry,
    );
  });

  it('keeps 40,000 vertices to 0.1 mm in both coordinate systems', async () => {
    const parcel = await createTestParcel({ ring: createJaggedRing(LIMITS.parcelVertexCount) });

    const decoded = decodeSnapshot(encodeSnapshot(parcel));

    expect(computeMaxDifference(decoded.geometry, parcel.geometry)).toBeLessThan(1e-9);
    expect(computeMaxDifference(decoded.nationalGeometry, parcel.nationalGeometry)).toBeLessThan(
      1e-4,
    );
  });

  it('throws only typed errors for arbitrary input', () => {
    const input = fc.oneof(fc.uint8Array(), fc.jsonValue().map(compressJson));
    fc.assert(
      fc.property(input, (bytes) => {
        expect(() => decodeSnapshot(bytes)).toThrow(AppError);
      }),
    );
  });
});

describe('drawing encoding', () => {
  it('keeps 5,000 named points exactly', () => {
    const points = Array.from({ length: LIMITS.drawingVertexCount }, (_, index) => ({
      lat: 51 + Math.sin(index) / 100,
      lon: Math.cos(index) / 100,
      name: `Borne n° ${index}`,
    }));

    expect(decodeDrawingGeometry(encodeDrawingGeometry({ points, holes: [] })).points).toEqual(
      points,
    );
  });
});

describe('compressed JSON', () => {
  it('expands a value of exactly the size limit', () => {
    const text = 'x'.repeat(MAX_EXPANDED_BYTES - '""'.length);

    expect(decompressJson(compressJson(text))).toHaveLength(text.length);
  });

  it('refuses data that expands far beyond the limit', () => {
    const compressed = deflateSync(strToU8(JSON.stringify('x'.repeat(10 * MAX_EXPANDED_BYTES))));

    expect(() => decompressJson(compressed)).toThrow(/within maxBytes/);
  });

  it('refuses truncated data after reading the complete data', () => {
    const compressed = compressJson({ text: 'The stone at corner 3 is under the hedge.' });
    decompressJson(compressed);

    expect(() => decompressJson(compressed.slice(0, -4))).toThrow(/not deflated JSON/);
  });

  it('refuses an empty file after reading another one', () => {
    decompressJson(compressJson({ text: 'Gate' }));

    expect(() => decompressJson(new Uint8Array())).toThrow(/not deflated JSON/);
  });

  it('refuses to compress a value that could not be expanded again', () => {
    expect(() => compressJson('x'.repeat(MAX_EXPANDED_BYTES))).toThrow(/expandedBytes/);
  });
});

describe('hasOutlineChanged', () => {
  it('ignores the direction and start vertex of a ring', async () => {
    const reversed = await createTestParcel({ ring: [...SQUARE_S].reverse() });
    const saved = decodeSnapshot(encodeSnapshot(await createTestParcel()));

    expect(hasOutlineChanged(saved, reversed)).toBe(false);
  });

  it('detects a shift of 5 cm that keeps the area', async () => {
    const shifted = await createTestParcel({ ring: createRectangle(530_000.05, 180_000, 100) });

    expect(hasOutlineChanged(await createTestParcel(), shifted)).toBe(true);
  });
});
