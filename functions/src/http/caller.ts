import type { Request } from 'express';
import { z } from 'zod';
import type { Account } from '@/domain/account/account';
import { INSTALLATION_ID_HEADER, type EndpointAccess } from '@/domain/api/endpoint';
import { AppError } from '@/domain/errors/app-error';
import { verifyAccount } from '../identity/verify-account';
import type { ServerContext } from '../server-context';
import { createDisconnectSignal } from './disconnect-signal';
import { getIpAddressKey } from './rate-limit';

export interface Caller<Access extends EndpointAccess = EndpointAccess> {
  account: Access extends 'account' ? Account : Account | null;
  installationId: string | null;
  /** The rate limit key of the caller's network. */
  ipKey: string;
  /** The rate limit key of the caller: its uid, or `ipKey` for a guest. */
  clientKey: string;
  /** Aborted when the caller disconnects. */
  signal: AbortSignal;
}

const BEARER_PREFIX = 'Bearer ';
const installationIdSchema = z.uuid();

/** Google's front end appends the peer address, so only the last entry is not client-supplied. */
export function getIpKey(request: Request): string {
  const forwardedAddress = request.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return getIpAddressKey(forwardedAddress || (request.socket.remoteAddress ?? ''));
}

async function findAccount(
  context: ServerContext,
  request: Request,
  access: EndpointAccess,
): Promise<Account | null> {
  const authorization = request.get('authorization');
  if (access === 'public' || (access === 'optional' && authorization === undefined)) {
    return null;
  }
  if (!authorization?.startsWith(BEARER_PREFIX)) {
    throw new AppError('unauthenticated', 'Authorization header must contain a Bearer ID token');
  }
  return verifyAccount(context, authorization.slice(BEARER_PREFIX.length));
}

/** Rejects with `unauthenticated` for an invalid ID token; its sender is never treated as a guest. */
export async function identifyCaller<Access extends EndpointAccess>(
  context: ServerContext,
  request: Request,
  access: Access,
): Promise<Caller<Access>> {
  const signal = createDisconnectSignal(request);
  const account = await findAccount(context, request, access);
  const ipKey = getIpKey(request);
  return {
    account: account as Caller<Access>['account'],
    installationId:
      installationIdSchema.safeParse(request.get(INSTALLATION_ID_HEADER)).data ?? null,
    ipKey,
    clientKey: account?.uid ?? ipKey,
    signal,
  };
}
