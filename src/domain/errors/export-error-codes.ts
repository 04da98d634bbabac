export const EXPORT_ERROR_STATUSES = {} as const;
