export const SURVEY_ERROR_STATUSES = {
  'outside-grid': 422,
  'crs-unsupported': 502,
  'outline-invalid': 502,
} as const;
