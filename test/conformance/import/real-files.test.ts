// The expected counts, areas and lengths are GDAL's.
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { getGrid } from '@/domain/geodesy/grids';
import { computePlanarLength } from '@/domain/geometry/planar';
import { closeRing, toGridPosition } from '@/domain/geometry/positions';
import { parseImportFile } from '@/domain/import/parse-import-file';
import { summarizeLayers } from '@/domain/import/summarize-layers';
import { runSteps } from '@/domain/steps';
import { importFile, sumDraftAreas } from '../../support/import-files';
import { getReferencePath } from '../../support/reference-data';

function readBytes(fileName) {
  return readFileSync(getReferencePath(`import/${fileName}`));
}

function importRealFile(fileName, options) {
  const countryCode = fileName.slice(0, 2).toUpperCase();
  return importFile(readBytes(fileName), {
    countryCode,
    preferredGrid: getGrid('ES', 25830),
    ...options,
  });
}

function listLayers(fileName) {
  return summarizeLayers(runSteps(parseImportFile(readBytes(fileName))).layers);
}

it.each([
  ['es-parcel-hatch.dxf', 25830, 1, 7047.16],
  ['fr-survey-cc46.dxf', 3946, 1, 325],
  ['es-catalonia-fields.zip', 25831, 21, 434_769.87],
  // One of its 100 features has two parts.
  ['de-brandenburg-fields.zip', 25833, 101, 3_917_765],
  ['es-aragon-sigpac-degrees.zip', 25830, 100, 2_572_873.68],
  ['fr-telepac-no-prj.zip', 2154, 45, 1_407_482.14],
  ['es-catastro-one-parcel.gml', 25830, 1, 572.17],
  ['es-edited-repeated-vertices.gml', 25831, 1, 1041.63],
  ['es-surveyor-cp3.gml', 25830, 4, 21_664.72],
])(
  'reads %s in EPSG:%d as %d outlines of %d m²',
  async (fileName, epsgCode, outlineCount, areaM2) => {
    const outlines = (await importRealFile(fileName)).drafts.filter(
      (draft) => draft.areaM2 !== null,
    );
    expect(outlines.map(({ grid }) => grid.epsgCode)).toEqual(Array(outlineCount).fill(epsgCode));
    expect(sumDraftAreas(outlines)).toBeCloseTo(areaM2, 1);
  },
);

it('reads the three features of a KML file in ISO-8859-1', async () => {
  expect((await importRealFile('es-catastro-latin1.kml')).drafts).toHaveLength(3);
});

describe('pl-base-map.dxf', () => {
  const PARCEL_LAYER = 'EGB_DzialkaEwidencyjna_powierzchnia-działka ewidencyjna EGDE';

  it('lists its layers by their UTF-8 names', () => {
    expect(listLayers('pl-base-map.dxf')).toContainEqual(
      expect.objectContaining({ name: PARCEL_LAYER, outlineCount: 58 }),
    );
  });

  it('reads the parcel layer', async () => {
    const { drafts } = await importRealFile('pl-base-map.dxf', { layerNames: [PARCEL_LAYER] });
    expect(sumDraftAreas(drafts)).toBeCloseTo(156_425.67, 1);
  });
});

describe('cz-cadastral-map.dxf', () => {
  it('lists its layers', () => {
    const layerNames = listLayers('cz-cadastral-map.dxf').map(({ name }) => name);
    expect(layerNames.sort()).toEqual([...'123456789', 'Active Points']);
  });

  it('keeps the length of the 871 lines of one layer when it joins them', async () => {
    const { shapes } = await importRealFile('cz-cadastral-map.dxf', { layerNames: ['4'] });
    const lengthsM = shapes.map(({ geometryType, points }) => {
      const path = points.map(toGridPosition);
      return computePlanarLength(geometryType === 'polygon' ? closeRing(path) : path);
    });
    expect(lengthsM.reduce((sumM, lengthM) => sumM + lengthM)).toBeCloseTo(10_719.32, 1);
  });
});
