import { millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { loadGridConverter } from '@/domain/geodesy/grid-converter';
import type { BoundingBox, Position } from '@/domain/geometry/geometry-types';
import type { ServerContext } from '../../server-context';
import { projectBox } from '../planar-box';
import { createCellLineLoader } from './cell-lines';
import { NATIONAL_GRID } from './read-title-file';
import { listQueryCellIds } from './title-cells';

const CACHED_VERTEX_COUNT = 400_000;

/** Returns a function that finds the lines of the imported titles around a box, all in degrees. */
export function createImportedLineFinder({
  firestore,
  readGridFile,
}: Pick<ServerContext, 'firestore' | 'readGridFile'>): (box: BoundingBox) => Promise<Position[][]> {
  const { countryCode, epsgCode } = NATIONAL_GRID;
  const loadCellLines = createCellLineLoader(firestore);
  // The tiles of one view have most of their cells in common.
  const cache = new LRUCache<string, Position[][]>({
    max: 5000,
    maxSize: CACHED_VERTEX_COUNT,
    sizeCalculation: (lines) => lines.reduce((sum, line) => sum + line.length, 1),
    ttl: millisecondsInMinute,
    ignoreFetchAbort: true,
    async fetchMethod(cellId) {
      const { unprojectPosition } = await loadGridConverter(countryCode, epsgCode, readGridFile);
      return (await loadCellLines(cellId)).map((line) => line.map(unprojectPosition));
    },
  });

  return async (box) => {
    const gridBox = await projectBox(box, NATIONAL_GRID, readGridFile);
    const cellIds = gridBox ? listQueryCellIds(gridBox) : [];
    return (await Promise.all(cellIds.map((cellId) => cache.forceFetch(cellId)))).flat();
  };
}
