import { readMailbox } from '../read-mailbox';

export function extractSignInCode(mailText: string): string {
  const code = /^\d{6}$/m.exec(mailText)?.[0];
  if (!code) {
    throw new Error(`mailText contains no sign-in code, got mailText=${mailText}`);
  }
  return code;
}

/** Resolves to the newest code that the development SMTP server received for `email`. */
export async function readSignInCode(email: string): Promise<string> {
  return extractSignInCode((await readMailbox(email)).at(-1)?.text ?? '');
}
