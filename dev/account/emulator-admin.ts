import type { Entitlement } from '@/domain/billing/entitlement';
import { BACKEND_HOST, PORTS, PROJECT_ID } from '../backend-addresses';

export const AUTH_EMULATOR_URL = `http://${BACKEND_HOST}:${PORTS.auth}`;

const USERS_URL = `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
const DOCUMENTS_URL = `http://${BACKEND_HOST}:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

/** The emulators give the documented token `owner` the access of the Admin SDK. */
async function sendAdminRequest<Body>(method: string, url: string, body: object): Promise<Body> {
  const response = await fetch(url, {
    method,
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`emulator answered url=${url} with status=${response.status}`);
  }
  return response.json();
}

/** Resolves to the uid of `email`. */
export async function findOrCreateEmulatorUser(email: string): Promise<string> {
  const { users } = await sendAdminRequest<{ users?: { localId: string }[] }>(
    'POST',
    `${USERS_URL}:lookup`,
    { email: [email] },
  );
  const user =
    users?.[0] ??
    (await sendAdminRequest<{ localId: string }>('POST', USERS_URL, {
      email,
      emailVerified: true,
    }));
  return user.localId;
}

/** `fields` is in the format of Firestore's REST API. */
async function writeEmulatorDocument(path: string, fields: object): Promise<void> {
  await sendAdminRequest('PATCH', `${DOCUMENTS_URL}/${path}`, { fields });
}

export function writeEmulatorEntitlement(
  uid: string,
  { plan, planExpiresAt }: Entitlement,
): Promise<void> {
  return writeEmulatorDocument(`entitlements/${uid}`, {
    plan: { stringValue: plan },
    planExpiresAt: planExpiresAt === null ? { nullValue: null } : { integerValue: planExpiresAt },
  });
}
