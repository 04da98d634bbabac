import { LRUCache } from 'lru-cache';
import { getAccountDirectory } from '@/application/core/account-namespace';
import type { FileStore } from '@/application/core/file-store';
import { AppError } from '@/domain/errors/app-error';
import type { Parcel } from '@/domain/parcel/parcel';
import type { Drawing, ProjectParcel } from '@/domain/project/entities';
import type { GeometryLoader } from '@/domain/records/assemble-project-content';
import {
  decodeDrawingGeometry,
  decodeSnapshot,
  type DrawingGeometry,
} from '@/domain/records/geometry-codec';
import { convertToDrawing, convertToParcel } from '@/domain/records/record-conversion';
import {
  hasGeometry,
  type GeometryRecord,
  type RecordOf,
  type SyncRecord,
} from '@/domain/records/records';
import type { ReportCorruption } from './storage-context';

export type FileRecord = RecordOf<'parcel' | 'drawing' | 'attachment'>;

/** In encoded bytes, which is about 200,000 vertices. */
const GEOMETRY_CACHE_BYTES = 2_000_000;

export function hasFile(record: SyncRecord): record is FileRecord {
  return hasGeometry(record) || record.type === 'attachment';
}

function getFileName(record: FileRecord): string {
  if (hasGeometry(record)) {
    return `${record.id}.${record.geometryId}.geometry`;
  }
  return `${record.id}.${record.attachmentType === 'photo' ? 'jpg' : 'document'}`;
}

/** The geometry and attachment files of one account. A name starts with the id of its record. */
export class RecordFiles implements GeometryLoader {
  readonly directoryPath: string;
  private readonly snapshots = new LRUCache<string, Parcel>({ maxSize: GEOMETRY_CACHE_BYTES });
  private readonly drawingGeometries = new LRUCache<string, DrawingGeometry>({
    maxSize: GEOMETRY_CACHE_BYTES,
  });

  constructor(
    private readonly fileStore: FileStore,
    uid: string,
    private readonly reportCorruption: ReportCorruption,
  ) {
    this.directoryPath = `${getAccountDirectory(uid)}/records`;
  }

  getPath(record: FileRecord): string {
    return `${this.directoryPath}/${getFileName(record)}`;
  }

  async isStored(record: FileRecord): Promise<boolean> {
    return (await this.fileStore.getFileSize(this.getPath(record))) !== null;
  }

  /** Omits a parcel whose file is corrupt. */
  async loadParcels(records: RecordOf<'parcel'>[]): Promise<ProjectParcel[]> {
    const snapshots = await Promise.all(
      records.map((record) => this.loadGeometry(record, this.snapshots, decodeSnapshot)),
    );
    return snapshots.flatMap((snapshot, index) =>
      snapshot ? convertToParcel(records[index], snapshot) : [],
    );
  }

  /** Omits a drawing whose file is corrupt. */
  async loadDrawings(records: RecordOf<'drawing'>[]): Promise<Drawing[]> {
    const geometries = await Promise.all(
      records.map((record) =>
        this.loadGeometry(record, this.drawingGeometries, decodeDrawingGeometry),
      ),
    );
    return geometries.flatMap((geometry, index) =>
      geometry ? convertToDrawing(records[index], geometry) : [],
    );
  }

  /** Reports the record as corrupt when its file does not decode. */
  async checkGeometry(record: GeometryRecord): Promise<void> {
    await (record.type === 'parcel' ? this.loadParcels([record]) : this.loadDrawings([record]));
  }

  /** Resolves to null, and reports the record as corrupt, when its file is missing. */
  async readEncodedGeometry(record: GeometryRecord): Promise<Uint8Array | null> {
    if (await this.isStored(record)) {
      return this.fileStore.readBytes(this.getPath(record));
    }
    const message = `file of geometryId=${record.geometryId} is missing`;
    this.reportCorruption(record.id, new AppError('storage-corrupt', message));
    return null;
  }

  private async loadGeometry<Geometry extends object>(
    record: GeometryRecord,
    cache: LRUCache<string, Geometry>,
    decodeGeometry: (bytes: Uint8Array) => Geometry,
  ): Promise<Geometry | null> {
    const cachedGeometry = cache.get(record.geometryId);
    if (cachedGeometry) {
      return cachedGeometry;
    }
    const bytes = await this.readEncodedGeometry(record);
    if (!bytes) {
      return null;
    }
    try {
      // A plan and a total load the same files concurrently, and only the first decodes them.
      const geometry = cache.get(record.geometryId) ?? decodeGeometry(bytes);
      cache.set(record.geometryId, geometry, { size: bytes.length });
      return geometry;
    } catch (error) {
      this.reportCorruption(record.id, error);
      return null;
    }
  }
}
