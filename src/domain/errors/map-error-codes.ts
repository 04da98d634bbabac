export const MAP_ERROR_STATUSES = {} as const;
