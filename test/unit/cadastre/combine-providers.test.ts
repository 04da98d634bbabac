import { describe, expect, it } from 'vitest';
import { AppError } from '@/domain/errors/app-error';
import { combineProviders } from '../../../functions/src/cadastre/combine-providers';

describe('findParcelsInBox', () => {
  const BOX = [8, 52, 8.01, 52.01];
  const FAILING_PROVIDER = {
    countryCode: 'DE',
    coverage: [BOX],
    findInBox: () => Promise.reject(new AppError('source-unavailable', 'test failure')),
  };

  function createProvider(inspireIds, coverage) {
    const parcels = inspireIds.map((inspireId) => ({ inspireId, boundingBox: BOX }));
    return { countryCode: 'DE', coverage, findInBox: async () => parcels };
  }

  async function findIds(providers) {
    const parcels = await combineProviders(providers).findParcelsInBox('DE', BOX);
    return parcels.map(({ inspireId }) => inspireId);
  }

  it('joins the parcels of both regions for a box across their border', async () => {
    const providers = [createProvider(['west'], [BOX]), createProvider(['east'], [BOX])];

    expect(await findIds(providers)).toEqual(['west', 'east']);
  });

  it('uses only the first nationwide provider that has parcels', async () => {
    const providers = [createProvider([]), createProvider(['first']), createProvider(['second'])];

    expect(await findIds(providers)).toEqual(['first']);
  });

  it('returns the parcels of one region while an adjacent region is failing', async () => {
    expect(await findIds([FAILING_PROVIDER, createProvider(['east'], [BOX])])).toEqual(['east']);
  });

  it('rejects when one region is failing and the others have no parcels', async () => {
    await expect(findIds([FAILING_PROVIDER, createProvider([], [BOX])])).rejects.toMatchObject({
      code: 'source-unavailable',
    });
  });

  it('is empty where no provider covers the box', async () => {
    expect(await findIds([])).toEqual([]);
  });
});

describe('findParcelsAtPoint', () => {
  it('is empty for unregistered land in an imported part of Wales', async () => {
    const englishProvider = { countryCode: 'GB', findAtPoint: async () => [] };
    const importProvider = { ...englishProvider, isCoverageReported: true };
    const cadastre = combineProviders([importProvider, englishProvider]);

    expect(await cadastre.findParcelsAtPoint('GB', { lat: 53.047, lon: -2.991 })).toEqual([]);
  });
});
