import { AppError } from '@/domain/errors/app-error';
import type { ServerContext } from '../server-context';

export interface Account {
  uid: string;
  email: string;
}

export async function verifyAccount({ auth }: ServerContext, idToken: string): Promise<Account> {
  try {
    const { uid, email = '' } = await auth.verifyIdToken(idToken);
    return { uid, email };
  } catch (cause) {
    throw new AppError('unauthenticated', 'idToken is invalid or expired', { cause });
  }
}
