import { ACCOUNT_ERROR_STATUSES } from './account-error-codes';
import { EXPORT_ERROR_STATUSES } from './export-error-codes';
import { FIELD_ERROR_STATUSES } from './field-error-codes';
import { LAYER_ERROR_STATUSES } from './layer-error-codes';
import { MAP_ERROR_STATUSES } from './map-error-codes';
import { PARCEL_ERROR_STATUSES } from './parcel-error-codes';
import { PROJECT_ERROR_STATUSES } from './project-error-codes';
import { SURVEY_ERROR_STATUSES } from './survey-error-codes';

/** The HTTP status of each error code. Codes that only the device raises use 400. */
export const ERROR_STATUSES = {
  'invalid-request': 400,
  unauthenticated: 401,
  'subscription-required': 402,
  'not-found': 404,
  'request-too-large': 413,
  'rate-limited': 429,
  'quota-exceeded': 402,
  'update-required': 426,
  internal: 500,
  'server-unavailable': 503,
  'invalid-response': 400,
  'source-unavailable': 503,
  'network-unavailable': 400,
  'request-timeout': 400,
  'storage-full': 400,
  'storage-failed': 400,
  'storage-corrupt': 400,
  'storage-version-unsupported': 400,
  'pack-too-large': 400,
  'pack-incomplete': 400,
  ...ACCOUNT_ERROR_STATUSES,
  ...EXPORT_ERROR_STATUSES,
  ...FIELD_ERROR_STATUSES,
  ...LAYER_ERROR_STATUSES,
  ...MAP_ERROR_STATUSES,
  ...PARCEL_ERROR_STATUSES,
  ...PROJECT_ERROR_STATUSES,
  ...SURVEY_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
export const ERROR_CODES = Object.keys(ERROR_STATUSES) as ErrorCode[];
