import { randomUUID } from 'node:crypto';
import { loadShapes } from '@/domain/shape/load-shapes';
import { loadReport } from '@/domain/report/load-report';
import { createReportContext } from '@/domain/report/report';
import { createTranslator } from '@/i18n/create-translator';
import { readGridFile } from './grid-files';

export const REPORT_SETTINGS = {
  language: 'en',
  lengthUnit: 'm',
  areaUnit: 'm2',
  coordDisplay: 'national',
};
export const REPORT_DATE = Date.UTC(2026, 5, 15, 12);
/** In the Atlantic, where no national grid applies. */
export const OFFSHORE_POINTS = [
  { lat: 45, lon: -20 },
  { lat: 45.001, lon: -20 },
  { lat: 45, lon: -20.001 },
];

export function createTestReportContext({ readContextTile = async () => null, ...overrides } = {}) {
  const settings = { ...REPORT_SETTINGS, ...overrides };
  return { ...createReportContext(settings, createTranslator(settings.language)), readContextTile };
}

/** Gives parcels and drawing drafts the fields of project items. A parcel may have `name` and `lot`. */
export function createShapeSources({ parcels = [], drawings = [] }) {
  const createItem = () => ({ id: randomUUID(), projectId: randomUUID(), createdAt: REPORT_DATE });
  return {
    parcels: parcels.map(({ name, lot, ...snapshot }) => ({
      ...createItem(),
      name,
      lot,
      snapshot,
    })),
    drawings: drawings.map((draft) => ({ ...createItem(), ...draft })),
  };
}

export function loadTestShapes(items) {
  return loadShapes(createShapeSources(items), createTranslator('en'), readGridFile);
}

/** `createCornerRecords` receives the shapes. */
export async function createTestContent({ parcels, drawings, createCornerRecords, ...overrides }) {
  const sources = createShapeSources({ parcels, drawings });
  const shapes = await loadShapes(sources, createTranslator('en'), readGridFile);
  const cornerRecords = createCornerRecords?.(shapes) ?? [];
  return {
    title: 'Farm North',
    createdAt: REPORT_DATE,
    ...sources,
    cornerRecords,
    notes: [],
    photos: [],
    ...overrides,
  };
}

export async function loadTestReport(options) {
  return loadReport(await createTestContent(options), createTestReportContext(), readGridFile);
}

export function createTestCornerRecord({ item, boundary }, cornerNumber, overrides = {}) {
  const { lat, lon } = boundary.corners[cornerNumber - 1];
  return {
    id: randomUUID(),
    itemId: item.id,
    cornerNumber,
    cornerPosition: { lat, lon },
    status: 'found',
    markerType: 'stone',
    note: '',
    photoId: null,
    recordedAt: REPORT_DATE,
    measurement: { lat, lon, accuracyM: 2.5, offsetM: 0.84 },
    ...overrides,
  };
}
