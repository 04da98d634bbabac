const BYTES_PER_KB = 1024;
export const BYTES_PER_MB = 1024 * BYTES_PER_KB;

/** Limits that the app and the functions both enforce. */
export const LIMITS = {
  freeViewsPerDay: 5,
  freeProjectCount: 1,
  parcelsPerProject: 50,
  projectNameLength: 80,
  noteLength: 5000,
  captionLength: 200,
  documentBytes: 20 * BYTES_PER_MB,
  restoreDays: 30,
  searchTextLength: 200,
  /** Finding and opening this many takes 52 of the 70 hourly Catastro requests of a client. */
  parcelsPerSearch: 10,
  chatMessageLength: 2000,
  parcelVertexCount: 40_000,
  drawingVertexCount: 5000,
  importFileBytes: 5 * BYTES_PER_MB,
  sourceResponseBytes: 10 * BYTES_PER_MB,
  syncRecordCount: 100,
  syncBodyBytes: 4 * BYTES_PER_MB,
  packTilesPerLayer: 50_000,
  linkPhotoCount: 20,
  linkPhotoBytes: 500 * BYTES_PER_KB,
  freeEmailReportsPerDay: 5,
  paidEmailReportsPerDay: 30,
} as const;
