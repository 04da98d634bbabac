import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createScreenProjection,
  fitBoundingBox,
  frameCameraTarget,
  getMetresPerPixel,
  getViewportBounds,
} from '@/domain/map/viewport';

const SIZE = { width: 400, height: 800 };

test('recovers a viewport from its bounds', () => {
  const createRange = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      createRange(-60, 70),
      createRange(-60, 60),
      createRange(5, 22),
      (lat, lon, zoom) => {
        const bounds = getViewportBounds({ ...SIZE, center: { lat, lon }, zoom });

        expect(fitBoundingBox(bounds, SIZE)).toMatchObject({
          center: { lat: expect.closeTo(lat, 8), lon: expect.closeTo(lon, 8) },
          zoom: expect.closeTo(zoom, 5),
        });
      },
    ),
  );
});

test('has the Web Mercator resolution of 0.597 m at zoom 18 on the equator', () => {
  expect(getMetresPerPixel({ ...SIZE, center: { lat: 0, lon: 0 }, zoom: 18 })).toBeCloseTo(
    0.597,
    3,
  );
});

test('fits a box into the area above the bottom padding', () => {
  const padding = { top: 20, right: 0, bottom: 400, left: 0 };

  const viewport = frameCameraTarget({ boundingBox: [0, 51, 0.001, 51.01] }, SIZE, padding);

  const projectToScreen = createScreenProjection(viewport);
  expect(projectToScreen({ lat: 51.01, lon: 0 }).y).toBeCloseTo(20);
  expect(projectToScreen({ lat: 51, lon: 0 }).y).toBeCloseTo(400);
});

test('limits the zoom for a box that is a single point', () => {
  const padding = { top: 0, right: 0, bottom: 0, left: 0 };

  expect(frameCameraTarget({ boundingBox: [0, 51, 0, 51] }, SIZE, padding).zoom).toBe(20);
});
