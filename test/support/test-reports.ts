import { randomUUID } from 'node:crypto';
import { loadShapes } from '@/domain/shape/load-shapes';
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

export function createTestReportContext(overrides = {}) {
  const settings = { ...REPORT_SETTINGS, ...overrides };
  return createReportContext(settings, createTranslator(settings.language));
}

/** Gives parcels and drawing drafts the fields of project items. */
export function createShapeSources({ parcels = [], drawings = [] }) {
  const createItem = () => ({ id: randomUUID(), projectId: randomUUID(), createdAt: REPORT_DATE });
  return {
    parcels: parcels.map((snapshot) => ({ ...createItem(), snapshot })),
    drawings: drawings.map((draft) => ({ ...createItem(), ...draft })),
  };
}

export function loadTestShapes(items) {
  return loadShapes(createShapeSources(items), createTranslator('en'), readGridFile);
}

export function createTestReport(shapes, overrides = {}) {
  return {
    title: 'Farm North',
    createdAt: REPORT_DATE,
    shapes,
    notes: [],
    cornerRecords: [],
    photos: [],
    ...overrides,
  };
}

export function createTestCornerRecord({ item, boundary }, cornerNumber, overrides = {}) {
  const { lat, lon } = boundary.corners[cornerNumber - 1];
  return {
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
