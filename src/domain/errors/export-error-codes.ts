export const EXPORT_ERROR_STATUSES = {
  'export-cancelled': 400,
  'export-grid-missing': 400,
  'export-print-failed': 400,
  'export-image-failed': 400,
  'export-photo-unreadable': 400,
  'report-empty': 400,
  'link-limit-reached': 409,
  'selection-changed': 409,
  'link-incomplete': 409,
  'email-report-limit-reached': 429,
  'email-report-unconfirmed': 409,
  'report-too-large': 413,
} as const;
