import type { Entitlement } from '@/domain/billing/entitlement';
import type { Profile } from '@/domain/preferences';
import type { GetCredentials } from '../core/api-client';
import type { PersistedStore, ReadonlyStore } from '../core/persisted-store';
import type { Billing } from './billing';
import type { ScreenPrompt } from './screen-prompt';
import type { Session } from './session';

export interface CredentialState {
  /** False until the stored credentials have been read. */
  isLoaded: boolean;
  uid: string | null;
}

export interface Authenticator {
  credentialState: ReadonlyStore<CredentialState>;
  getCredentials: GetCredentials;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
}

/**
 * The account's Firestore documents. A refusal by the rules rejects with `unauthenticated`, and any
 * other failure with `network-unavailable`.
 */
export interface AccountDocuments {
  readEntitlement(uid: string): Promise<Entitlement>;
  readPreferences(uid: string): Promise<Profile | null>;
  /** Leaves the other fields of the document unchanged. */
  writePreferences(uid: string, changes: Partial<Profile>): Promise<void>;
}

export interface AccountAdapters {
  authenticator: Authenticator;
  accountDocuments: AccountDocuments;
  billing: Billing;
}

/**
 * Erases what a feature holds for a deleted account outside its key prefix and directory. It runs
 * after sign-out and before those are removed, and again after an interruption or a rejection.
 */
export type AccountErasureHandler = (uid: string) => Promise<void>;

export interface AccountServices {
  /** Subscribers are notified synchronously of a sign-in. Only the account feature updates it. */
  session: PersistedStore<Session>;
  /** A feature adds its handler while its services are constructed. */
  accountErasureHandlers: Set<AccountErasureHandler>;
  signInPrompt: ScreenPrompt;
  paywallPrompt: ScreenPrompt;
}
