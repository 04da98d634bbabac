import { describe, expect, it } from 'vitest';
import { AppError } from '@/domain/errors/app-error';
import { combineProviders } from '../../../functions/src/cadastre/combine-providers';
import { RequestDroppedError } from '../../../functions/src/upstream/requester';

describe('findLinesInBox', () => {
  const BOX = [8, 52, 8.01, 52.01];
  const FAILING_PROVIDER = {
    countryCode: 'DE',
    coverage: [BOX],
    findLinesInBox: () => Promise.reject(new AppError('source-unavailable', 'test failure')),
  };

  /** Has one line in `BOX` if it has a `sourceId`. */
  function createProvider(sourceId, coverage) {
    const lines = sourceId ? [[BOX.slice(0, 2), BOX.slice(2)]] : [];
    return { sourceId, countryCode: 'DE', coverage, findLinesInBox: async () => lines };
  }

  async function findSourceIds(providers) {
    return (await combineProviders(providers).findLinesInBox('DE', BOX)).sourceIds;
  }

  it('joins the lines of both regions for a box across their border', async () => {
    const providers = [createProvider('west', [BOX]), createProvider('east', [BOX])];

    expect(await findSourceIds(providers)).toEqual(['west', 'east']);
  });

  it('uses only the first nationwide provider that has lines', async () => {
    const providers = [createProvider(null), createProvider('first'), createProvider('second')];

    expect(await findSourceIds(providers)).toEqual(['first']);
  });

  it('returns the lines of one region while an adjacent region is failing', async () => {
    expect(await findSourceIds([FAILING_PROVIDER, createProvider('east', [BOX])])).toEqual([
      'east',
    ]);
  });

  it('rejects when one region is failing and the others have no lines', async () => {
    await expect(
      findSourceIds([FAILING_PROVIDER, createProvider(null, [BOX])]),
    ).rejects.toMatchObject({
      code: 'source-unavailable',
    });
  });

  it('rejects when the request for one of two regions was dropped', async () => {
    const droppedProvider = {
      ...FAILING_PROVIDER,
      findLinesInBox: () => Promise.reject(new RequestDroppedError()),
    };

    await expect(findSourceIds([droppedProvider, createProvider('east', [BOX])])).rejects.toThrow(
      RequestDroppedError,
    );
  });

  it('is empty where no provider covers the box', async () => {
    expect(await findSourceIds([])).toEqual([]);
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
