export const PROJECT_ERROR_STATUSES = {
  'project-limit-reached': 402,
  'parcel-limit-reached': 409,
  'parcel-already-saved': 409,
  'same-project': 409,
  'project-not-found': 404,
  'item-not-found': 404,
  'item-too-large': 413,
  'project-not-synced': 400,
  'document-too-large': 400,
  'camera-permission-denied': 400,
  'photo-unreadable': 400,
  'media-refused': 400,
} as const;
