export const PARCEL_ERROR_STATUSES = {
  'parcel-not-found': 404,
  'parcel-id-not-found': 404,
  'region-not-covered': 404,
  'id-search-unsupported': 422,
  'parcel-geometry-unsupported': 422,
  'parcel-unchanged': 409,
  'parcel-too-large': 422,
} as const;
