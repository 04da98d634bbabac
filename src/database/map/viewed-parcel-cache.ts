import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { CoreAdapters } from '@/application/core/core-services';
import type { ViewedParcelCache } from '@/application/map/map-services';
import { AppError } from '@/domain/errors/app-error';
import { computeGeometryBoundingBox, isInBoundingBox } from '@/domain/geometry/bounding-box';
import { boundingBoxSchema } from '@/domain/geometry/geometry-types';
import { isPointInOutline } from '@/domain/geometry/point-in-outline';
import { toLonLatPosition } from '@/domain/geometry/positions';
import {
  getParcelKey,
  parcelSchema,
  parcelSummarySchema,
  type Parcel,
  type ParcelReference,
} from '@/domain/parcel/parcel';
import { getQuotaDay } from '@/domain/parcel/quota-day';
import { loadPersistedStore } from '../load-persisted-store';
import { parseStoredJson } from '../stored-json';

const DIRECTORY = 'viewed-parcels';
const MAX_STORED_PARCEL_COUNT = 500;
const MAX_LOADED_PARCEL_COUNT = 20;

const entrySchema = z.object({
  summary: parcelSummarySchema,
  boundingBox: boundingBoxSchema,
  day: z.iso.date(),
  fileName: z.string(),
});
type Entry = z.infer<typeof entrySchema>;

/** Keeps an index under one storage key and each parcel in an evictable file. */
export async function loadViewedParcelCache(
  adapters: Pick<
    CoreAdapters,
    'cacheFiles' | 'clock' | 'crashReporter' | 'createUuid' | 'keyValueStore'
  >,
): Promise<ViewedParcelCache> {
  const { cacheFiles, clock, crashReporter, createUuid } = adapters;
  const index = await loadPersistedStore(adapters, {
    key: 'device/viewed-parcels',
    schema: z.array(entrySchema),
    defaultState: [],
  });
  const loadedParcels = new LRUCache<string, Parcel>({ max: MAX_LOADED_PARCEL_COUNT });
  const runSerially = pLimit(1);

  /** A full disk or an evicted file is a cache miss. */
  function ignoreStorageError(error: unknown): null {
    if (!(error instanceof AppError)) {
      crashReporter.reportError(error);
    }
    return null;
  }

  function listCurrentEntries(): Entry[] {
    const entries = index.getState();
    const countryCodes = new Set(entries.map(({ summary }) => summary.countryCode));
    const days = new Map([...countryCodes].map((code) => [code, getQuotaDay(code, clock.now())]));
    return entries.filter(({ summary, day }) => day === days.get(summary.countryCode));
  }

  async function readParcel({ summary, fileName }: Entry): Promise<Parcel> {
    const path = `${DIRECTORY}/${fileName}`;
    const parcel =
      loadedParcels.get(getParcelKey(summary)) ??
      parseStoredJson(parcelSchema, await cacheFiles.readText(path), path);
    loadedParcels.set(getParcelKey(summary), parcel);
    return parcel;
  }

  async function deleteUnindexedFiles(): Promise<void> {
    const indexedFileNames = new Set(index.getState().map(({ fileName }) => fileName));
    for (const fileName of await cacheFiles.listDirectory(DIRECTORY)) {
      if (!indexedFileNames.has(fileName)) {
        await cacheFiles.deleteFile(`${DIRECTORY}/${fileName}`);
      }
    }
  }

  async function writeParcel(parcel: Parcel): Promise<void> {
    const entry = {
      summary: parcelSummarySchema.parse(parcel),
      boundingBox: computeGeometryBoundingBox(parcel.geometry),
      day: getQuotaDay(parcel.countryCode, clock.now()),
      fileName: `${createUuid()}.json`,
    };
    await cacheFiles.writeFile(`${DIRECTORY}/${entry.fileName}`, JSON.stringify(parcel));
    const otherEntries = listCurrentEntries().filter(
      ({ summary }) => getParcelKey(summary) !== getParcelKey(parcel),
    );
    await index.updateState(() => [entry, ...otherEntries].slice(0, MAX_STORED_PARCEL_COUNT));
    await deleteUnindexedFiles();
  }

  async function findParcel(reference: ParcelReference): Promise<Parcel | null> {
    const key = getParcelKey(reference);
    const entry = listCurrentEntries().find(({ summary }) => getParcelKey(summary) === key);
    return entry ? readParcel(entry).catch(ignoreStorageError) : null;
  }

  return {
    async storeParcel(parcel) {
      loadedParcels.set(getParcelKey(parcel), parcel);
      await runSerially(() => writeParcel(parcel)).catch(ignoreStorageError);
    },
    listParcels: () => listCurrentEntries().map(({ summary }) => summary),
    findParcel,
    findOpenParcel: async (reference) =>
      loadedParcels.get(getParcelKey(reference)) ?? findParcel(reference),
    async listAtPoint(point) {
      const candidates = await Promise.all(
        listCurrentEntries()
          .filter(({ boundingBox }) => isInBoundingBox(toLonLatPosition(point), boundingBox))
          .map((entry) => readParcel(entry).catch(ignoreStorageError)),
      );
      return candidates
        .filter((parcel) => parcel !== null)
        .filter((parcel) => isPointInOutline(point, parcel));
    },
    clearParcels: () =>
      runSerially(async () => {
        loadedParcels.clear();
        await index.updateState(() => []);
        await deleteUnindexedFiles();
      }),
  };
}
