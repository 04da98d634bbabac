import { signInTestLogin } from '../../../dev/account/test-logins';

/**
 * Signs in to the emulators and resolves to `{ uid, email }`. `plan` is `'free'` or `'pro'`, which
 * lasts 30 days. Pass an earlier `email` to use that account again. The device must be online.
 */
export function signInTestUser(services, { email, plan } = {}) {
  return signInTestLogin(services, { email, plan });
}
