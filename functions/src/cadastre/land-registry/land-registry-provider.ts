import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import { AppError } from '@/domain/errors/app-error';
import {
  computePointsBoundingBox,
  doBoundingBoxesIntersect,
  expandBoundingBox,
} from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { countVertices } from '@/domain/geometry/positions';
import type { ServerContext } from '../../server-context';
import { ADJACENCY_TOLERANCE_M } from '../adjacency';
import type { CadastreParcel } from '../cadastre';
import type { ParcelProvider } from '../parcel-provider';
import { projectBox } from '../project-box';
import { convertSourceParcel } from '../source-parcel';
import { NATIONAL_GRID } from './read-title-file';
import { getRegionCellId, listBoundaryCellIds, listQueryCellIds } from './title-cells';
import { decodeTitle, getTitleCollection, type TitleDocument } from './title-documents';

type TitleSnapshot = QueryDocumentSnapshot<TitleDocument>;

const ORIGIN = { sourceId: 'gb-hmlr', countryCode: 'GB', hasIdLookup: true } as const;
/** Firestore's limit for `array-contains-any`. */
const CELLS_PER_QUERY = 30;
const CACHED_VERTEX_COUNT = 300_000;
const POINT_MARGIN_M = 0.1;

/** Serves the titles that `importTitles` has stored. */
export function createLandRegistryProvider({
  firestore,
  readGridFile,
}: Pick<ServerContext, 'firestore' | 'readGridFile'>): ParcelProvider {
  const titles = getTitleCollection(firestore);
  // A large title is in many outline tiles, and converting it costs more than reading it.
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

  function convertTitles(snapshots: TitleSnapshot[]): Promise<CadastreParcel[]> {
    return Promise.all(snapshots.map((snapshot) => convertTitle(snapshot.id, snapshot.data())));
  }

  async function readCells(cellIds: string[]): Promise<TitleSnapshot[]> {
    const queries = [];
    for (let start = 0; start < cellIds.length; start += CELLS_PER_QUERY) {
      const queryCellIds = cellIds.slice(start, start + CELLS_PER_QUERY);
      queries.push(titles.where('cellIds', 'array-contains-any', queryCellIds).get());
    }
    const snapshots = (await Promise.all(queries)).flatMap(({ docs }) => docs);
    return [...new Map(snapshots.map((snapshot) => [snapshot.id, snapshot])).values()];
  }

  async function findInGridBox(gridBox: BoundingBox): Promise<CadastreParcel[]> {
    const snapshots = await readCells(listQueryCellIds(gridBox));
    return convertTitles(
      snapshots.filter((snapshot) => doBoundingBoxesIntersect(snapshot.get('gridBox'), gridBox)),
    );
  }

  async function isRegionImported([easting, northing]: BoundingBox): Promise<boolean> {
    const query = titles.where('regionCellId', '==', getRegionCellId([easting, northing]));
    return !(await query.select().limit(1).get()).empty;
  }

  return {
    sourceId: ORIGIN.sourceId,
    countryCode: ORIGIN.countryCode,

    async findAtPoint(point) {
      const box = expandBoundingBox(computePointsBoundingBox([point]), POINT_MARGIN_M);
      const gridBox = await projectBox(box, NATIONAL_GRID, readGridFile);
      const parcels = gridBox ? await findInGridBox(gridBox) : [];
      if (parcels.length > 0 || (gridBox && (await isRegionImported(gridBox)))) {
        return parcels;
      }
      throw new AppError('region-not-covered', 'no title has been imported near point');
    },

    async findById(identifier) {
      if (!/^\d+$/.test(identifier)) {
        return null;
      }
      const document = (await titles.doc(identifier).get()).data();
      return document ? [await convertTitle(identifier, document)] : [];
    },

    async findInBox(box) {
      const gridBox = await projectBox(box, NATIONAL_GRID, readGridFile);
      return gridBox ? findInGridBox(gridBox) : [];
    },

    async findAround({ nationalGeometry }) {
      return (
        nationalGeometry &&
        convertTitles(await readCells(listBoundaryCellIds(nationalGeometry, ADJACENCY_TOLERANCE_M)))
      );
    },
  };
}
