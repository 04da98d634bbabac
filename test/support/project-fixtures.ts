import { createRectangle, createTestParcel } from './test-parcels';

/** 100 m squares in a row that starts at square S, with the identifiers 20000000, 20000001, ... */
export function createParcelRow(parcelCount, overrides = {}) {
  return Promise.all(
    Array.from({ length: parcelCount }, (_, index) =>
      createTestParcel({
        inspireId: String(20_000_000 + index),
        ring: createRectangle(530_000 + 100 * index, 180_000, 100),
        ...overrides,
      }),
    ),
  );
}

/** A ring of 10 km radius whose vertices jump by up to 2 km, so that it compresses badly. */
export function createJaggedRing(vertexCount) {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const radiusM = 10_000 + 1000 * Math.sin(index * index);
    return [450_000 + radiusM * Math.cos(angle), 250_000 + radiusM * Math.sin(angle)];
  });
}

export async function listNoteTexts(device, projectId) {
  const { notes } = await device.projects.loadProjectContent(projectId);
  return notes.map(({ text }) => text).sort();
}

/**
 * Runs `operation` on a new `setUp()` once for each of its writes, with the process killed at that
 * write, and a last time without a fault. `verify` runs after each restart.
 */
export async function interruptAtEveryWrite({ setUp, operation, verify }) {
  for (let writeCount = 0, isConfirmed = false; !isConfirmed; writeCount++) {
    const context = await setUp();
    context.device.disk.failAfterWrites(writeCount);
    try {
      await operation(context);
      isConfirmed = true;
    } catch (error) {
      if (error.code !== 'storage-failed') {
        throw error;
      }
    }
    await context.device.restart();
    await verify(context, isConfirmed);
  }
}

export function createCornerRecordDraft(itemId, photoId = null) {
  return {
    itemId,
    photoId,
    cornerNumber: 1,
    cornerPosition: { lat: 51.5, lon: -0.12 },
    status: 'found',
    markerType: 'stone',
    note: 'Under the hedge',
    recordedAt: Date.UTC(2026, 5, 1),
    measurement: null,
  };
}

/** An `api` whose server accepts every change and has nothing to pull. */
export function createAcceptingApi() {
  return { callEndpoint: async () => ({ refusals: [], changes: [], cursor: 0, hasMore: false }) };
}
