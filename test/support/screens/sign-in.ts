import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signInTestLogin } from '../../../dev/account/test-logins';
import { readSignInCode } from '../../../dev/account/read-sign-in-code';
import { enterText, pressButton } from './user-actions';

/**
 * Signs in to the emulators and resolves to `{ uid, email }`. `plan` is `'free'` or `'pro'`, which
 * lasts 30 days. Pass an earlier `email` to use that account again. The device must be online.
 */
export function signInTestUser(services, { email, plan } = {}) {
  return signInTestLogin(services, { email, plan });
}

export function createTestEmail() {
  return `${randomUUID()}@example.test`;
}

/** Submits `email` on the open Sign-in screen and resolves to the emailed code. */
export async function requestCode(email = createTestEmail()) {
  await enterText('Email address', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return act(() => readSignInCode(email));
}

/** Goes through the open Sign-in screen as a user does, and waits until it has closed. */
export async function completeSignIn(email = createTestEmail()) {
  await enterText('Sign-in code', await requestCode(email));
  await waitFor(() => expect(screen.queryByText('Check your email')).not.toBeOnTheScreen());
}

export async function signOutInSettings() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}
