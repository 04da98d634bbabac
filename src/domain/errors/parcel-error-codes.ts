export const PARCEL_ERROR_STATUSES = {} as const;
