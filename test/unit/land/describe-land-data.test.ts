import { expect, test } from 'vitest';
import { createFormatters } from '@/domain/format/formatters';
import { describeConstraints } from '@/domain/land/describe-constraints';
import {
  describeFloodZones,
  describeLandCharacter,
  getLandDataAttribution,
} from '@/domain/land/describe-land-data';
import { listIncompleteSections, mergeLandData } from '@/domain/land/land-data';
import { createTranslator } from '@/i18n/create-translator';
import { createTestLandData } from '../../support/test-land-data';

const { terrain } = createTestLandData();

function getValuesByLabel(overrides, lengthUnit = 'm') {
  const formatters = createFormatters({ language: 'en', lengthUnit, areaUnit: 'ha' });
  const landData = createTestLandData(overrides);
  const t = createTranslator('en');
  const rows = [
    ...describeFloodZones(landData, t, formatters),
    ...describeConstraints(landData, t),
    ...describeLandCharacter(landData, t, formatters),
  ];
  return Object.fromEntries(rows.map(({ label, value }) => [label, value]));
}

test('has rows only for the sections that have a source', () => {
  expect(getValuesByLabel({ woodland: undefined })).toEqual({
    'Flood zone 3': '12.50%',
    'Protected nature sites': 'None mapped',
    Elevation: '41.0 m – 45.0 m',
    'Mean slope': '2.3°',
    'Slope faces': 'South',
    'Elevation data resolution': '1 m',
  });
});

test('shows a failed source as unavailable', () => {
  expect(getValuesByLabel({ floodZones: 'unavailable' })['Flood zones']).toBe('Unavailable');
});

test('shows elevations in the chosen unit', () => {
  expect(getValuesByLabel({}, 'ft').Elevation).toBe('134.5 ft – 147.6 ft');
});

test('marks figures from 30 m data as approximate', () => {
  expect(getValuesByLabel({ terrain: { ...terrain, resolutionM: 30 } })).toMatchObject({
    Elevation: '≈ 41 m – 45 m',
    'Mean slope': '≈ 2°',
  });
});

test('names an aspect of 350° north', () => {
  expect(getValuesByLabel({ terrain: { ...terrain, aspectDeg: 350 } })['Slope faces']).toBe(
    'North',
  );
});

test('shows the fiscal zone and each price with its unit', () => {
  const priceGrid = [
    { kind: 'farmland', amountEur: 8.5, useCode: 'A', referenceDate: '2026-01-01' },
    { kind: 'taxable-value', amountEur: 12_500 },
  ];

  expect(getValuesByLabel({ valuation: { fiscalZone: '7', priceGrid } })).toMatchObject({
    'Fiscal zone': '7',
    'Farmland value (A, 1 Jan 2026)': '8.50 €/m²',
    'Taxable value': '12,500 €',
  });
});

test('credits the sources that answered', () => {
  expect(getLandDataAttribution(createTestLandData())).toBe('© Environment Agency · Mapterhorn');
});

test('fills a missing section without losing a saved one', () => {
  const saved = createTestLandData({ floodZones: 'unavailable' });
  const loaded = createTestLandData({ terrain: 'unavailable' });

  expect(mergeLandData(saved, loaded)).toEqual(createTestLandData());
});

test.each([
  [{ status: 'present', names: ['Brixton', 'Herne Hill'] }, 'Brixton; Herne Hill'],
  [{ status: 'present', names: ['Brixton'], omittedNameCount: 3 }, 'Brixton; +3'],
  [{ status: 'present', names: [] }, 'Present'],
  [{ status: 'none', names: [] }, 'None mapped'],
  [{ status: 'none-in-partial-data', names: [] }, 'None mapped (incomplete data)'],
  [{ status: 'unavailable', names: [] }, 'Unavailable'],
])('shows the constraint %j as "%s"', (result, expectedValue) => {
  const constraints = [{ kind: 'conservation-area', ...result }];

  expect(getValuesByLabel({ constraints })['Conservation area']).toBe(expectedValue);
});

test('credits OpenStreetMap for the nearest street', () => {
  const landData = createTestLandData({ nearestStreet: { name: 'Church Lane' } });

  expect(getLandDataAttribution(landData)).toContain('OpenStreetMap contributors');
});

test('lists only the newer sections as missing from an earlier snapshot', () => {
  const landData = createTestLandData({ constraints: undefined, nearestStreet: undefined });

  expect(listIncompleteSections(landData)).toEqual(['constraints', 'nearestStreet']);
});

test('fills an unavailable constraint without losing a saved one', () => {
  const zoning = { kind: 'zoning', status: 'present', names: ['A'] };
  const crop = { kind: 'declared-crop', status: 'none', names: [] };
  const markUnavailable = ({ kind }) => ({ kind, status: 'unavailable', names: [] });

  const { constraints } = mergeLandData(
    createTestLandData({ constraints: [zoning, markUnavailable(crop)] }),
    createTestLandData({ constraints: [markUnavailable(zoning), crop] }),
  );

  expect(constraints).toEqual([zoning, crop]);
});
