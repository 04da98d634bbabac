import { z } from 'zod';
import { latLonSchema, type LatLon } from '@/domain/geometry/geometry-types';
import type { DrawingEdit } from '@/domain/drawing/drawing-edit';
import type { MeasureDraft } from '@/domain/drawing/measure-draft';
import type { Parcel, ParcelReference, ParcelSummary } from '@/domain/parcel/parcel';
import type { StreetTileScale } from '@/domain/tiles/tile-layers';
import type { PersistedStore } from '../core/persisted-store';
import type { DraftEntryStore, DraftStore } from '../drawing/draft-store';
import type { MapViewComponent } from './map-view';

export const lastCameraSchema = z.object({ center: latLonSchema, zoom: z.number() }).nullable();
export type LastCamera = z.infer<typeof lastCameraSchema>;

export interface MapAdapters {
  MapView: MapViewComponent;
  /** The pixels of a street tile that `MapView` shows in one point. */
  streetTileScale: StreetTileScale;
  /** The URL that opens `destination` in the platform's navigation app. */
  createNavigationUrl(destination: LatLon): string;
}

/** The parcels that this installation has viewed. "Today" is the quota day of a parcel's country. */
export interface ViewedParcelCache {
  /** Never rejects: a parcel that cannot be written is kept in memory only. */
  storeParcel(parcel: Parcel): Promise<void>;
  /** Today's parcels. It reads no file. */
  listParcels(): ParcelSummary[];
  findParcel(reference: ParcelReference): Promise<Parcel | null>;
  /** Like `findParcel`, but it also finds a parcel that is still open from an earlier day. */
  findOpenParcel(reference: ParcelReference): Promise<Parcel | null>;
  /** Today's parcels that contain `point`. */
  listAtPoint(point: LatLon): Promise<Parcel[]>;
  clearParcels(): Promise<void>;
}

export interface MapServices {
  /** The Map tab's last camera position; null on a new installation and after a sign-out. */
  lastCamera: PersistedStore<LastCamera>;
  viewedParcels: ViewedParcelCache;
  measureDraft: DraftStore<MeasureDraft>;
  /** The id of an entry is that of its drawing. */
  drawingEdits: DraftEntryStore<DrawingEdit>;
}
