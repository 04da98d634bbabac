export const FIELD_ERROR_STATUSES = {
  'no-recent-fix': 400,
  'walk-full': 400,
  'location-denied': 400,
  'location-disabled': 400,
  'location-timeout': 400,
} as const;
