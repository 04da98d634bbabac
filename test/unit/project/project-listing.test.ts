import { describe, expect, it } from 'vitest';
import { loadPlanShapes } from '@/application/project/load-plan-shapes';
import { measureOutline } from '@/domain/geometry/measure-outline';
import { countVertices } from '@/domain/geometry/positions';
import { isDuplicateParcel } from '@/domain/records/project-listing';
import { startProjectDevice } from '../../support/project-device';
import { createTestProject } from '../../support/screens/test-projects';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
  densifyRing,
  SQUARE_S,
} from '../../support/test-parcels';

const PLAN_SIZE = 100;
const DENSE_RING = densifyRing(SQUARE_S, 1000);

async function loadPlanOf(items) {
  const device = await startProjectDevice();
  const { project } = await createTestProject(device, items);
  const { parcels, drawings } = await device.projects.loadProjectListing(project.id);
  return loadPlanShapes(device, [...parcels, ...drawings], PLAN_SIZE, new AbortController().signal);
}

describe('loadPlanShapes', () => {
  it('drops the parcel corners that the plan cannot show', async () => {
    const { parcels } = await loadPlanOf({
      parcels: [await createTestParcel({ ring: DENSE_RING })],
    });

    expect(countVertices(parcels[0].geometry)).toBeLessThan(600);
    expect(measureOutline(parcels[0]).areaM2).toBeCloseTo(10_000, -1);
  });

  it('drops the drawing points that the plan cannot show', async () => {
    const { drawings } = await loadPlanOf({
      drawings: [await createTestDrawingDraft({ ring: DENSE_RING })],
    });

    expect(drawings[0].points.length).toBeLessThan(600);
  });

  it('keeps a valid ring for a hole that is smaller than one point of the plan', async () => {
    const holes = [densifyRing(createRectangle(530_050, 180_050, 0.1), 3)];

    const { parcels } = await loadPlanOf({ parcels: [await createTestParcel({ holes })] });

    expect(parcels[0].geometry.coordinates[0][1]).toHaveLength(4);
  });
});

describe('isDuplicateParcel', () => {
  it('is true only for the later item of the same parcel', () => {
    const parcels = ['1', '2', '1'].map((inspireId) => ({
      summary: { countryCode: 'GB', inspireId },
    }));

    expect(parcels.map((_parcel, index) => isDuplicateParcel(parcels, index))).toEqual([
      false,
      false,
      true,
    ]);
  });
});
