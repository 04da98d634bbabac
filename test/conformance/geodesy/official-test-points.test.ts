import { describe, expect, it } from 'vitest';
import { loadGridConverter } from '@/domain/geodesy/grid-converter';
import { measureGeodesic } from '@/domain/geometry/geodesic';
import { computePlanarDistance } from '@/domain/geometry/planar';
import { readGridFile } from '../../support/grid-files';
import { readCsvRecords } from '../../support/read-csv';
import { getReferencePath } from '../../support/reference-data';

function readOrdnanceSurveyRecords(name) {
  return readCsvRecords(getReferencePath(`geodesy/ordnance-survey/OSTN15_OSGM15_${name}.txt`));
}

describe('the 40 Ordnance Survey test points', () => {
  it('convert to the grid within 0.05 m', async () => {
    const converter = await loadGridConverter('GB', 27700, readGridFile);
    const outputs = readOrdnanceSurveyRecords('TestOutput_ETRStoOSGB');

    const errorsM = readOrdnanceSurveyRecords('TestInput_ETRStoOSGB').map((input, index) =>
      computePlanarDistance(
        converter.projectPosition([input['ETRS Longitude'], input['ETRS89 Latitude']]),
        [outputs[index].OSGBEast, outputs[index].OSGBNorth],
      ),
    );

    expect(errorsM).toHaveLength(40);
    expect(Math.max(...errorsM)).toBeLessThan(0.05);
  });

  it('convert to degrees within 0.05 m', async () => {
    const converter = await loadGridConverter('GB', 27700, readGridFile);
    const expectedPoints = readOrdnanceSurveyRecords('TestOutput_OSGBtoETRS')
      .filter((output) => output['Iteration No./RESULT'] === 'RESULT')
      .map((output) => ({ lat: output['ETRSEast/Lat'], lon: output['ETRSNorth/Long'] }));

    const errorsM = readOrdnanceSurveyRecords('TestInput_OSGBtoETRS').map((input, index) => {
      const gridPoint = { easting: input['OSGB36 Eastings'], northing: input['OSGB36 Northing'] };
      return measureGeodesic(converter.convertToWgs84(gridPoint), expectedPoints[index]).lengthM;
    });

    expect(errorsM).toHaveLength(40);
    expect(Math.max(...errorsM)).toBeLessThan(0.05);
  });
});

it('converts the TransDatRO points within the accuracy stated for Romania', async () => {
  const converter = await loadGridConverter('RO', 3844, readGridFile);

  const errorsM = readCsvRecords(getReferencePath('geodesy/ro-transdat-points.csv')).map(
    ({ etrs89_lon: lon, etrs89_lat: lat, easting, northing }) =>
      computePlanarDistance(converter.projectPosition([lon, lat]), [easting, northing]),
  );

  expect(errorsM).toHaveLength(100);
  expect(Math.max(...errorsM)).toBeLessThan(converter.grid.conversionAccuracyM);
});
