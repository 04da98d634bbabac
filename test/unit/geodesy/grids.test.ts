import { describe, expect, it } from 'vitest';
import { selectGrid } from '@/domain/geodesy/grids';
import { loadGridConverter } from '@/domain/geodesy/grid-converter';
import { readGridFile } from '../../support/grid-files';
import { readCsvRecords } from '../../support/read-csv';

describe('selectGrid', () => {
  it.each([
    ['Santiago de Compostela', 'ES', 42.88, -8.54, 25829],
    ['Madrid', 'ES', 40.42, -3.7, 25830],
    ['Palma', 'ES', 39.57, 2.65, 25831],
    ['Tenerife', 'ES', 28.46, -16.25, 4083],
    ['Cologne', 'DE', 50.94, 6.96, 25832],
    ['Dresden', 'DE', 51.05, 13.74, 25833],
    ['Milan', 'IT', 45.46, 9.19, 7791],
    ['Rome', 'IT', 41.9, 12.5, 7792],
    ['Otranto', 'IT', 40.15, 18.49, 7793],
    ['Bergen', 'NO', 60.39, 5.32, 25832],
    ['Tromsø', 'NO', 69.65, 18.96, 25833],
    ['Kirkenes', 'NO', 69.73, 30.05, 25835],
    ['Warsaw', 'PL', 52.23, 21.01, 2180],
    ['Ajaccio', 'FR', 41.93, 8.74, 2154],
    ['Réunion', 'FR', -21.34, 55.48, 2975],
    ['Guadeloupe', 'FR', 16.24, -61.53, 5490],
    ['Martinique', 'FR', 14.44, -60.88, 5490],
    ['Cayenne', 'FR', 4.92, -52.31, 2972],
    ['Maripasoula', 'FR', 3.64, -54.03, 2972],
    ['Mayotte', 'FR', -12.78, 45.23, 4471],
  ])('selects the zone of %s', async (_name, countryCode, lat, lon, expectedEpsgCode) => {
    expect(selectGrid(countryCode, { lat, lon }).epsgCode).toBe(expectedEpsgCode);
    const converter = await loadGridConverter(countryCode, expectedEpsgCode, readGridFile);
    expect(() => converter.convertToGrid({ lat, lon })).not.toThrow();
  });

  it('selects no grid in the Azores', () => {
    expect(selectGrid('PT', { lat: 37.74, lon: -25.67 })).toBeNull();
  });

  it('selects a grid that contains each reference point', async () => {
    for (const record of readCsvRecords('test/fixtures/grids/reference-points.csv')) {
      const point = { lat: record.etrs89_lat, lon: record.etrs89_lon };
      const { epsgCode } = selectGrid(record.country, point);
      const converter = await loadGridConverter(record.country, epsgCode, readGridFile);
      expect(() => converter.convertToGrid(point)).not.toThrow();
    }
  });
});
