import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computePlanarDistance, computeSignedArea } from '@/domain/geometry/planar';
import { createFittedFrame } from '@/domain/plan/plan-frame';
import { estimateTextWidth } from '@/domain/plan/text-metrics';
import { createSiteFigures } from '@/domain/report/create-figures';
import { computeFigureExtent, drawFigure } from '@/domain/report/draw-figure';
import { PLAN_SIZE, TEXT_STYLES } from '@/domain/report/print-layout';
import { mapRings, toLatLon } from '@/domain/geometry/positions';
import { buildBritishSite } from '../../../dev/demo/demo-sites';
import { createRandom, divideIntoFields } from '../../../dev/demo/site-layout';
import { createRectangle, createTestParcel } from '../../support/test-parcels';
import { createTestReportContext, loadTestReport } from '../../support/test-reports';

const context = createTestReportContext();

/** The centre and both ends of a drawn text. */
function listTextPositions({ text, attributes: { x, y, fontSize, transform } }) {
  const angleRad = (Number(transform?.match(/rotate\((\S+)/)[1] ?? 0) * Math.PI) / 180;
  const halfWidth = estimateTextWidth(text, fontSize) / 2;
  return [0, -halfWidth, halfWidth].map((offset) => [
    x + offset * Math.cos(angleRad),
    y - 0.36 * fontSize + offset * Math.sin(angleRad),
  ]);
}

function listLeaders(elements) {
  return elements
    .filter(({ type, attributes }) => type === 'path' && attributes.strokeWidth === 0.5)
    .flatMap(({ attributes }) => attributes.d.split('M').slice(1))
    .map((line) => line.split('L').map((position) => position.split(' ').map(Number)));
}

/** Reads each numbered label as a person does: it names the shape that it, or its leader, is in. */
async function readSiteLabels(figure) {
  const frame = createFittedFrame(
    computeFigureExtent({ ...figure, converter: null }, 'true'),
    PLAN_SIZE,
  );
  const { elements } = (await drawFigure(figure, frame, context, TEXT_STYLES.small)).plan;
  const polygons = figure.shapes
    .map(({ outline, areaM2 }, index) => ({
      number: index + 1,
      areaM2,
      geometry: mapRings(outline.geometry, (ring) => ring.map(toLatLon).map(frame.projectPoint)),
    }))
    .sort((first, second) => first.areaM2 - second.areaM2);
  const findNumberAt = (position) =>
    polygons.find(({ geometry }) => booleanPointInPolygon(position, geometry))?.number;
  const leaders = listLeaders(elements);

  return elements
    .filter(
      ({ type, attributes }) =>
        type === 'text' && !attributes.stroke && attributes.fontSize > TEXT_STYLES.small.fontSize,
    )
    .map((element) => {
      const positions = listTextPositions(element);
      const coveredNumbers = [...new Set(positions.map(findNumberAt))];
      const [leader] = leaders.toSorted(
        (first, second) =>
          computePlanarDistance(first[1], positions[0]) -
          computePlanarDistance(second[1], positions[0]),
      );
      const isOutside = coveredNumbers.every((number) => number === undefined);
      return {
        number: parseInt(element.text, 10),
        namedNumbers: isOutside ? [findNumberAt(leader[0])] : coveredNumbers,
      };
    });
}

async function expectEveryShapeIdentified(geometries) {
  const parcels = await Promise.all(
    geometries.map((parts, index) =>
      createTestParcel({ parts, inspireId: String(30_000_000 + index) }),
    ),
  );
  const report = await loadTestReport({ parcels });
  for (const figure of createSiteFigures(
    report,
    { listsItems: false, maxEntryCount: 1 },
    context,
  )) {
    const labels = await readSiteLabels(figure);

    const expectedNumbers = figure.subjects.map((shape) => report.shapes.indexOf(shape) + 1);
    expect(labels.map(({ number }) => number)).toEqual(expect.arrayContaining(expectedNumbers));
    expect(labels).toEqual(labels.map(({ number }) => ({ number, namedNumbers: [number] })));
  }
}

/** A garage or substation inside a larger title. */
function createInnerPlot(ring) {
  const [x, y] = [0, 1].map(
    (axis) => ring.reduce((sum, position) => sum + position[axis], 0) / ring.length,
  );
  return createRectangle(x - 1, y - 1, 2);
}

const mosaicArbitrary = fc
  .record({
    seed: fc.integer({ min: 1, max: 1e6 }),
    meanAreaM2: fc.constantFrom(130, 600, 4000, 26_000),
    aspectRatio: fc.constantFrom(1, 5),
    innerPlotCount: fc.integer({ min: 0, max: 10 }),
  })
  .map(({ seed, meanAreaM2, aspectRatio, innerPlotCount }) => {
    const block = createRectangle(530_000, 180_000, Math.sqrt(40 * meanAreaM2));
    const rings = divideIntoFields(
      block,
      { meanAreaM2, aspectRatio, maxSkew: 0.2 },
      createRandom(seed),
    )
      .slice(0, 40)
      .map(({ vertices }) => vertices)
      .filter((ring) => Math.abs(computeSignedArea(ring)) > 20);
    return [...rings, ...rings.slice(10, 10 + innerPlotCount).map(createInnerPlot)].map((ring) => [
      [ring],
    ]);
  });

test('identifies every shape of a mosaic, with no label in a wrong shape', async () => {
  await fc.assert(fc.asyncProperty(mosaicArbitrary, expectEveryShapeIdentified), { numRuns: 30 });
});

test('identifies every shape of any 30 to 50 demo fields and house plots', async () => {
  const geometries = buildBritishSite().titles.map(({ geometry }) => geometry.coordinates);
  const selectionArbitrary = fc.shuffledSubarray(geometries, { minLength: 30, maxLength: 50 });

  await fc.assert(fc.asyncProperty(selectionArbitrary, expectEveryShapeIdentified), {
    numRuns: 20,
    endOnFailure: true,
  });
});
