import { z } from 'zod';

/** The longest address that RFC 5321 allows. */
const MAX_EMAIL_LENGTH = 254;

/** Trims and lowercases the input, so that one mailbox maps to one account. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const uidSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

export const accountSchema = z.object({ uid: uidSchema, email: z.string() });
export type Account = z.infer<typeof accountSchema>;
