export const MAP_ERROR_STATUSES = {
  'parcel-not-on-device': 400,
  'navigation-app-unavailable': 400,
  'drawing-point-limit-reached': 400,
} as const;
