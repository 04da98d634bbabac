export const LAYER_ERROR_STATUSES = { 'land-area-too-large': 400 } as const;
