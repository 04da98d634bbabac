import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { SIGN_IN_CODE } from '@/domain/account/sign-in-code';
import type { RateLimit } from '../http/rate-limit';

export const CODE_REQUESTS_PER_IP: RateLimit = {
  name: 'code-requests-per-ip',
  maxCount: 30,
  windowMs: millisecondsInHour,
};

export const CODE_ATTEMPTS_PER_IP: RateLimit = {
  name: 'code-attempts-per-ip',
  maxCount: 60,
  windowMs: millisecondsInHour,
};

export const RESEND_COOLDOWN: RateLimit = {
  name: 'code-resend-cooldown',
  maxCount: 1,
  windowMs: SIGN_IN_CODE.resendCooldownMs,
  errorCode: 'sign-in-code-cooldown',
};

/** Lower than `SENDS_PER_ADDRESS`, so that one client cannot lock the address's owner out. */
export const SENDS_PER_ADDRESS_AND_IP: RateLimit = {
  name: 'code-sends-per-address-and-ip',
  maxCount: 5,
  windowMs: millisecondsInDay,
  errorCode: 'sign-in-code-limit',
};

export const SENDS_PER_ADDRESS: RateLimit = {
  name: 'code-sends-per-address',
  maxCount: 20,
  windowMs: millisecondsInDay,
  errorCode: 'sign-in-code-limit',
};
