export const ACCOUNT_ERROR_STATUSES = {
  'sign-in-code-wrong': 400,
  'sign-in-code-expired': 400,
  'sign-in-code-cooldown': 429,
  'sign-in-code-limit': 429,
  'account-disabled': 403,
  'mail-unavailable': 503,
  'mail-recipient-refused': 400,
  'purchase-failed': 400,
  'purchase-refused': 400,
  'purchase-in-use': 409,
  'purchase-not-found': 400,
} as const;
