import fc from 'fast-check';
import proj4 from 'proj4';
import { describe, expect, it, vi } from 'vitest';
import { getCountryBoundingBox } from '@/domain/country/country-bounds';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import { convertWithinGrid, loadGridConverter } from '@/domain/geodesy/grid-converter';
import { listGrids } from '@/domain/geodesy/grids';
import { isInBoundingBox } from '@/domain/geometry/bounding-box';
import { measureGeodesic } from '@/domain/geometry/geodesic';
import { computePlanarDistance } from '@/domain/geometry/planar';
import { readGridFile } from '../../support/grid-files';
import { readCsvRecords } from '../../support/read-csv';

const DEFAULT_TOLERANCE_M = 0.005;
const DATUM_GRID_TOLERANCES_M = {
  'GB 27700': 0.3,
  'NL 28992': 0.02,
  'CZ 5514': 0.1,
  'SK 5514': 0.08,
  'BE 31370': 0.2,
};

const referencePoints = readCsvRecords('test/fixtures/grids/reference-points.csv');
const getGridKey = ({ country, epsg }) => `${country} ${epsg}`;

describe.each([...new Set(referencePoints.map(getGridKey))])('%s', (gridKey) => {
  const points = referencePoints.filter((point) => getGridKey(point) === gridKey);
  const toleranceM = DATUM_GRID_TOLERANCES_M[gridKey] ?? DEFAULT_TOLERANCE_M;
  const loadConverter = () => loadGridConverter(points[0].country, points[0].epsg, readGridFile);

  it('converts degrees to the grid as PROJ does', async () => {
    const converter = await loadConverter();
    const errorsM = points.map(({ etrs89_lon: lon, etrs89_lat: lat, easting, northing }) =>
      computePlanarDistance(converter.projectPosition([lon, lat]), [easting, northing]),
    );
    expect(Math.max(...errorsM)).toBeLessThan(toleranceM);
    expect(errorsM.filter((errorM) => errorM > 0.1).length).toBeLessThanOrEqual(1);
  });

  it('converts the grid to degrees as PROJ does', async () => {
    const converter = await loadConverter();
    const errorsM = points.map(
      ({ etrs89_lon: lon, etrs89_lat: lat, ...gridPoint }) =>
        measureGeodesic(converter.convertToWgs84(gridPoint), { lat, lon }).lengthM,
    );
    expect(Math.max(...errorsM)).toBeLessThan(toleranceM);
  });
});

const grids = COUNTRY_CODES.flatMap(listGrids);

function createPositionArbitrary([west, south, east, north]) {
  const fraction = fc.noBias(fc.nat(1e6)).map((value) => value / 1e6);
  return fc
    .tuple(fraction, fraction)
    .map(([x, y]) => [west + x * (east - west), south + y * (north - south)]);
}

it.each(grids.filter((grid) => grid.datumGridFileName))(
  "$countryCode $epsgCode is within 0.1 mm of proj4's own datum grid shift",
  async ({ countryCode, epsgCode, definition, datumGridFileName }) => {
    const converter = await loadGridConverter(countryCode, epsgCode, readGridFile);
    proj4.nadgrid(countryCode, await readGridFile(datumGridFileName));
    const { forward } = proj4(`${definition} +nadgrids=${countryCode}`);

    fc.assert(
      fc.property(createPositionArbitrary(getCountryBoundingBox(countryCode)), (position) => {
        fc.pre(isInBoundingBox(forward(position), converter.grid.bounds));
        const errorM = computePlanarDistance(
          converter.projectPosition(position),
          forward(position),
        );
        expect(errorM).toBeLessThan(0.0001);
      }),
      { numRuns: 500 },
    );
  },
);

it.each(grids)(
  '$countryCode $epsgCode logs no position outside its grid',
  async ({ countryCode, epsgCode, bounds }) => {
    const converter = await loadGridConverter(countryCode, epsgCode, readGridFile);
    const consoleLog = vi.spyOn(console, 'log');
    const positions = fc.sample(createPositionArbitrary([-180, -90, 180, 90]), {
      numRuns: 200,
      examples: [
        [0, 90],
        [0, -90],
        [180, 0],
        [NaN, 0],
      ],
    });
    const gridPositions = fc.sample(createPositionArbitrary(bounds), 200);

    positions.forEach((position) => convertWithinGrid(() => converter.projectPosition(position)));
    gridPositions.forEach((position) =>
      convertWithinGrid(() => converter.unprojectPosition(position)),
    );

    expect(consoleLog).not.toHaveBeenCalled();
  },
);

describe('loadGridConverter', () => {
  it('applies OSTN15 in London to within 0.05 m', async () => {
    const converter = await loadGridConverter('GB', 27700, readGridFile);
    const gridPoint = converter.convertToGrid({ lat: 51.4893656495, lon: -0.1199255718 });
    expect(gridPoint.easting).toBeCloseTo(530_624.974, 1);
    expect(gridPoint.northing).toBeCloseTo(178_388.464, 1);
  });

  it.each([
    { lat: 40, lon: -3 },
    { lat: 61, lon: -2 },
    { lat: NaN, lon: 0 },
  ])('throws outside-grid for %o', async (point) => {
    const converter = await loadGridConverter('GB', 27700, readGridFile);
    expect(() => converter.convertToGrid(point)).toThrow(
      expect.objectContaining({ code: 'outside-grid' }),
    );
  });

  it.each([
    { easting: 700_000, northing: 1_250_000 },
    { easting: -1, northing: 100_000 },
    { easting: NaN, northing: 0 },
  ])('throws outside-grid for %o', async (gridPoint) => {
    const converter = await loadGridConverter('GB', 27700, readGridFile);
    expect(() => converter.convertToWgs84(gridPoint)).toThrow(
      expect.objectContaining({ code: 'outside-grid' }),
    );
  });

  it("rejects another country's grid", async () => {
    await expect(loadGridConverter('GB', 2154, readGridFile)).rejects.toMatchObject({
      code: 'crs-unsupported',
    });
  });

  async function importUncachedLoader() {
    vi.resetModules();
    return (await import('@/domain/geodesy/grid-converter')).loadGridConverter;
  }

  it('reads a datum grid once for concurrent calls', async () => {
    const loadConverter = await importUncachedLoader();
    const readFile = vi.fn(readGridFile);
    await Promise.all([loadConverter('NL', 28992, readFile), loadConverter('NL', 28992, readFile)]);
    expect(readFile).toHaveBeenCalledOnce();
  });

  it('reads the datum grid again after a failed read', async () => {
    const loadConverter = await importUncachedLoader();
    const readFile = vi.fn(readGridFile).mockRejectedValueOnce(new Error('read failed'));
    await expect(loadConverter('NL', 28992, readFile)).rejects.toThrow('read failed');
    await expect(loadConverter('NL', 28992, readFile)).resolves.toHaveProperty('convertToGrid');
  });
});
