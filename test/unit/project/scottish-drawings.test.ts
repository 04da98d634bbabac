import { describe, expect, it } from 'vitest';
import { loadGridConverter } from '@/domain/geodesy/grid-converter';
import { computeBoundary } from '@/domain/geometry/boundary';
import { measureDrawing } from '@/domain/drawing/measure-drawing';
import { correctScottishContent } from '@/domain/migration/correct-scottish-records';
import { convertToScottishDegrees } from '@/domain/parcel/scottish-correction';
import { splitBoundary } from '@/domain/split/split-boundary';
import storedContent from '../../fixtures/scottish-project-v1/expected-content.json';
import { readGridFile } from '../../support/grid-files';
import { createCornerRecordDraft } from '../../support/project-fixtures';
import { convertGridPositions, createTestDrawingDraft } from '../../support/test-parcels';

// A registered 100 m square, as release 1.0 stored it: 0.56 m from its position.
const [PARCEL] = storedContent.parcels;
const [WEST, SOUTH] = [326_000, 674_000];
const converter = await loadGridConverter('GB', 27700, readGridFile);

/** The points at which release 1.0 showed these offsets in metres from the south-west corner. */
async function createUncorrectedPoints(...offsets) {
  const points = await convertGridPositions(offsets.map(([x, y]) => [WEST + x, SOUTH + y]));
  return Promise.all(points.map((point) => convertToScottishDegrees(point, readGridFile)));
}

/** Sorted offsets from the south-west corner, to the centimetre. */
function formatOffsets(points) {
  return points
    .map(converter.convertToGrid)
    .map(({ easting, northing }) => [easting - WEST, northing - SOUTH])
    .map((offset) => offset.map((valueM) => Math.round(valueM * 100) / 100).join())
    .sort()
    .join(' ');
}

function createCutPart(boundary, targetAreaM2) {
  const southSide = boundary.sides.find(({ bearingDeg }) => Math.round(bearingDeg) === 270);
  const { parts } = splitBoundary({ boundary, side: southSide, targetAreaM2, converter });
  return createTestDrawingDraft({ kind: 'split', points: parts[0].points });
}

function splitParcel() {
  return createCutPart(computeBoundary(PARCEL.snapshot), 4000);
}

async function correctDrawings(...drawings) {
  const content = { parcels: [PARCEL], drawings, cornerRecords: [] };
  return (await correctScottishContent(content, readGridFile)).drawings;
}

const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, MIDDLE_OF_NORTH_SIDE, CENTER] =
  await createUncorrectedPoints([0, 0], [100, 0], [100, 100], [50, 100], [50, 50]);

describe('a drawing', () => {
  const points = [SOUTH_EAST, SOUTH_WEST, MIDDLE_OF_NORTH_SIDE];

  it('has its snapped corners moved with the parcel', async () => {
    const [drawing] = await correctDrawings(await createTestDrawingDraft({ points }));

    expect(formatOffsets(drawing.points.slice(0, 2))).toBe('0,0 100,0');
  });

  it('keeps a freely drawn corner, even on a side of the parcel', async () => {
    const [drawing] = await correctDrawings(await createTestDrawingDraft({ points }));

    expect(drawing.points[2]).toEqual(MIDDLE_OF_NORTH_SIDE);
  });

  it('gets the area of its new outline', async () => {
    const [drawing] = await correctDrawings(await createTestDrawingDraft({ points }));

    expect(drawing.areaM2).toBe(measureDrawing(drawing, converter).areaM2);
  });

  it.each(['walk', 'import'])('of kind=%s is never moved', async (kind) => {
    const drawing = await createTestDrawingDraft({ kind, points });

    expect(await correctDrawings(drawing)).toEqual([drawing]);
  });

  it('follows the new corner of a split', async () => {
    const part = await splitParcel();
    const { lat, lon } = part.points.find(({ name }) => name === 'A');
    const line = await createTestDrawingDraft({ points: [{ lat, lon }, NORTH_EAST] });

    const [, drawing] = await correctDrawings(part, line);

    expect(formatOffsets(drawing.points)).toBe('0,40 100,100');
  });
});

describe('a part of a split', () => {
  it('moves with its new corners', async () => {
    const [part] = await correctDrawings(await splitParcel());

    expect(formatOffsets(part.points)).toBe('0,0 0,40 100,0 100,40');
  });

  it('moves when it was cut from another part', async () => {
    const firstPart = await splitParcel();
    const secondPart = await createCutPart(measureDrawing(firstPart, converter).boundary, 1000);

    const [, part] = await correctDrawings(firstPart, secondPart);

    expect(formatOffsets(part.points)).toBe('0,0 0,10 100,0 100,10');
  });

  it('stays when it was cut from a partly free drawing, because its area would change', async () => {
    const source = await createTestDrawingDraft({ points: [SOUTH_EAST, SOUTH_WEST, CENTER] });
    const part = await createCutPart(measureDrawing(source, converter).boundary, 1000);

    expect((await correctDrawings(source, part))[1]).toBe(part);
  });

  it('takes its corner record with it', async () => {
    const drawings = [{ ...(await splitParcel()), id: 'part' }];
    const record = { ...createCornerRecordDraft('part'), cornerPosition: SOUTH_EAST };

    const { cornerRecords } = await correctScottishContent(
      { parcels: [PARCEL], drawings, cornerRecords: [record] },
      readGridFile,
    );

    expect(formatOffsets([cornerRecords[0].cornerPosition])).toBe('100,0');
  });
});

it('moves no corrected drawing or part again', async () => {
  const drawings = await correctDrawings(
    await splitParcel(),
    await createTestDrawingDraft({ points: [SOUTH_EAST, SOUTH_WEST, CENTER] }),
  );

  expect(await correctDrawings(...drawings)).toEqual(drawings);
});
