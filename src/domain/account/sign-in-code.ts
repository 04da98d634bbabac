import { z } from 'zod';

export const SIGN_IN_CODE = {
  digitCount: 6,
  lifetimeMinutes: 10,
  maxAttemptCount: 5,
  resendCooldownMs: 60_000,
} as const;

export const signInCodeSchema = z.string().length(SIGN_IN_CODE.digitCount).regex(/^\d+$/);
