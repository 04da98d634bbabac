import { LRUCache } from 'lru-cache';
import { AppError } from '@/domain/errors/app-error';
import {
  computeGeometryBoundingBox,
  computePointsBoundingBox,
  expandBoundingBox,
} from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { countVertices } from '@/domain/geometry/positions';
import type { ServerContext } from '../../server-context';
import { ADJACENCY_TOLERANCE_M } from '../adjacency';
import type { CadastreParcel } from '../cadastre';
import type { ParcelProvider } from '../parcel-provider';
import { expandPlanarBox, projectBox } from '../planar-box';
import { convertSourceParcel } from '../source-parcel';
import { findTitleIds, isCellImported } from './cell-documents';
import { createImportedLineFinder } from './imported-lines';
import { NATIONAL_GRID } from './read-title-file';
import { listCoveredCellIds, listQueryCellIds } from './title-cells';
import { decodeTitle, readTitleDocuments, type TitleDocument } from './title-documents';

const ORIGIN = { sourceId: 'gb-hmlr', countryCode: 'GB', hasIdLookup: true } as const;
const CACHED_VERTEX_COUNT = 300_000;
const POINT_MARGIN_M = 0.1;

/** Serves the titles that `importTitles` has stored. */
export function createLandRegistryProvider({
  firestore,
  readGridFile,
}: Pick<ServerContext, 'firestore' | 'readGridFile'>): ParcelProvider {
  // A large title is the neighbour of many, and converting it costs more than reading it.
  const parcelCache = new LRUCache<string, CadastreParcel>({
    maxSize: CACHED_VERTEX_COUNT,
    sizeCalculation: ({ geometry }) => countVertices(geometry),
  });

  async function convertTitle(inspireId: string, document: TitleDocument): Promise<CadastreParcel> {
    const key = `${inspireId}/${document.contentHash}`;
    let parcel = parcelCache.get(key);
    if (!parcel) {
      const title = { ...decodeTitle(inspireId, document), epsgCode: NATIONAL_GRID.epsgCode };
      parcel = await convertSourceParcel(title, ORIGIN, readGridFile);
      parcelCache.set(key, parcel);
    }
    return parcel;
  }

  async function readTitles(inspireIds: string[]): Promise<CadastreParcel[]> {
    const documents = await readTitleDocuments(firestore, inspireIds);
    return Promise.all(documents.map(([inspireId, document]) => convertTitle(inspireId, document)));
  }

  async function findInGridBox(gridBox: BoundingBox): Promise<CadastreParcel[]> {
    return readTitles(await findTitleIds(firestore, listQueryCellIds(gridBox), gridBox));
  }

  return {
    sourceId: ORIGIN.sourceId,
    countryCode: ORIGIN.countryCode,
    isCoverageReported: true,

    async findAtPoint(point) {
      const box = expandBoundingBox(computePointsBoundingBox([point]), POINT_MARGIN_M);
      const gridBox = await projectBox(box, NATIONAL_GRID, readGridFile);
      if (gridBox) {
        const parcels = await findInGridBox(gridBox);
        const [smallestCellId] = listQueryCellIds(gridBox);
        if (parcels.length > 0 || (await isCellImported(firestore, smallestCellId))) {
          return parcels;
        }
      }
      throw new AppError('region-not-covered', 'no title has been imported near point');
    },

    findById: async (identifier) => (/^\d+$/.test(identifier) ? readTitles([identifier]) : null),

    findLinesInBox: createImportedLineFinder({ firestore, readGridFile }),

    async findAround({ nationalGeometry }) {
      if (!nationalGeometry) {
        return null;
      }
      const cellIds = listCoveredCellIds(nationalGeometry, ADJACENCY_TOLERANCE_M);
      const gridBox = expandPlanarBox(
        computeGeometryBoundingBox(nationalGeometry),
        ADJACENCY_TOLERANCE_M,
      );
      return readTitles(await findTitleIds(firestore, cellIds, gridBox));
    },
  };
}
