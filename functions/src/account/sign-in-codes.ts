import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { SIGN_IN_CODE } from '@/domain/account/sign-in-code';
import { AppError } from '@/domain/errors/app-error';
import type { ServerContext } from '../server-context';

export interface SignInCodeStore {
  /** A keyed hash of `email`, under which data about the address is stored. */
  getAddressKey(email: string): string;
  /** Replaces the previous code of `email`. */
  storeCode(email: string, code: string): Promise<void>;
  hasValidCode(email: string): Promise<boolean>;
  /** Deletes a matching code. Rejects with `sign-in-code-wrong` or `sign-in-code-expired`. */
  consumeCode(email: string, code: string): Promise<void>;
}

/** `signInCodes/{addressKey}`. */
interface StoredCode {
  codeHash: Buffer;
  attemptCount: number;
  expiresAt: Timestamp;
}

type AttemptOutcome = 'accepted' | 'wrong' | 'expired';

const environmentSchema = z.object({ SIGN_IN_CODE_SECRET: z.string().min(32) });

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE.digitCount)).padStart(SIGN_IN_CODE.digitCount, '0');
}

export function createSignInCodeStore({
  firestore,
  clock,
  environment,
}: ServerContext): SignInCodeStore {
  const { SIGN_IN_CODE_SECRET } = environmentSchema.parse(environment);
  const codes = firestore.collection('signInCodes');

  function computeKeyedHash(...parts: string[]): Buffer {
    return createHmac('sha256', SIGN_IN_CODE_SECRET).update(parts.join('\n')).digest();
  }

  function getAddressKey(email: string): string {
    return computeKeyedHash(email).toString('hex');
  }

  function isValid(stored: StoredCode | undefined): stored is StoredCode {
    return stored !== undefined && stored.expiresAt.toMillis() > clock.now();
  }

  async function recordAttempt(
    transaction: Transaction,
    email: string,
    code: string,
  ): Promise<AttemptOutcome> {
    const reference = codes.doc(getAddressKey(email));
    const stored = (await transaction.get(reference)).data() as StoredCode | undefined;
    if (!isValid(stored)) {
      return 'expired';
    }
    if (timingSafeEqual(stored.codeHash, computeKeyedHash(email, code))) {
      transaction.delete(reference);
      return 'accepted';
    }
    const attemptCount = stored.attemptCount + 1;
    if (attemptCount >= SIGN_IN_CODE.maxAttemptCount) {
      transaction.delete(reference);
      return 'expired';
    }
    transaction.update(reference, { attemptCount });
    return 'wrong';
  }

  return {
    getAddressKey,
    storeCode: async (email, code) => {
      const lifetimeMs = SIGN_IN_CODE.lifetimeMinutes * millisecondsInMinute;
      const stored: StoredCode = {
        codeHash: computeKeyedHash(email, code),
        attemptCount: 0,
        expiresAt: Timestamp.fromMillis(clock.now() + lifetimeMs),
      };
      await codes.doc(getAddressKey(email)).set(stored);
    },
    hasValidCode: async (email) =>
      isValid((await codes.doc(getAddressKey(email)).get()).data() as StoredCode | undefined),
    consumeCode: async (email, code) => {
      // Throwing inside the transaction would roll the failed attempt back.
      const outcome = await firestore.runTransaction((transaction) =>
        recordAttempt(transaction, email, code),
      );
      if (outcome !== 'accepted') {
        throw new AppError(`sign-in-code-${outcome}`, `code was refused with outcome=${outcome}`);
      }
    },
  };
}
