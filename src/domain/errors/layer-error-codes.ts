export const LAYER_ERROR_STATUSES = {} as const;
