export const FIELD_ERROR_STATUSES = {} as const;
