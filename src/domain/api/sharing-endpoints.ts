import { z } from 'zod';
import { emailSchema } from '../account/account';
import { BYTES_PER_MB, LIMITS } from '../limits';
import { selectionSchema } from '../report/content-selection';
import { reportSettingsSchema } from '../report/report';
import { defineEndpoint } from './endpoint';

/** 128 random bits in base64url. Firestore reserves ids of the form `__name__`. */
export const linkIdSchema = z.string().regex(/^(?!__.*__$)[\w-]{22}$/);

const publicLinkSchema = z.object({
  id: linkIdSchema,
  url: z.string(),
  /** Epoch milliseconds: the date of the snapshot. */
  createdAt: z.int(),
  includesNotes: z.boolean(),
  photoCount: z.int(),
});
export type PublicLink = z.infer<typeof publicLinkSchema>;

const linkReferenceSchema = z.object({ linkId: linkIdSchema });
const emptySchema = z.object({});

/** A selection repeats the text of each selected note. */
const MAX_SELECTION_BODY_BYTES = 2 * BYTES_PER_MB;

const linkDraftSchema = z.object({
  projectId: z.uuid(),
  /** `language` is used when the recipient's browser asks for no supported one. */
  settings: reportSettingsSchema,
  selection: selectionSchema,
  photoIds: z.array(z.uuid()).max(LIMITS.linkPhotoCount),
});
export type LinkDraft = z.infer<typeof linkDraftSchema>;

/** Step 1 of 3: stores a snapshot of the selected records. Nothing is public yet. */
export const createLinkDraftEndpoint = defineEndpoint({
  path: '/links/draft',
  access: 'account',
  requestSchema: linkDraftSchema,
  responseSchema: linkReferenceSchema,
  maxBodyBytes: MAX_SELECTION_BODY_BYTES,
});

/** Step 2 of 3, once for each of the draft's `photoIds`. */
export const uploadLinkPhotoEndpoint = defineEndpoint({
  path: '/links/photo',
  access: 'account',
  requestSchema: linkReferenceSchema.extend({ photoId: z.uuid(), jpegBase64: z.string() }),
  responseSchema: emptySchema,
  maxBodyBytes: 4 * BYTES_PER_MB,
});

/** Step 3 of 3. It is idempotent. */
export const publishLinkEndpoint = defineEndpoint({
  path: '/links/publish',
  access: 'account',
  requestSchema: linkReferenceSchema,
  responseSchema: publicLinkSchema,
});

/** The active links of a project, newest first. */
export const listLinksEndpoint = defineEndpoint({
  path: '/links/list',
  access: 'account',
  requestSchema: z.object({ projectId: z.uuid() }),
  responseSchema: z.object({ links: z.array(publicLinkSchema) }),
});

/** Needs no subscription. An id that is unknown, or not the caller's, is `not-found`. */
export const revokeLinkEndpoint = defineEndpoint({
  path: '/links/revoke',
  access: 'account',
  requestSchema: linkReferenceSchema,
  responseSchema: emptySchema,
});

const emailReportRequestSchema = z.strictObject({
  /** A retry repeats this id, and the report is sent once. */
  requestId: z.uuid(),
  projectId: z.uuid(),
  recipient: emailSchema,
  settings: reportSettingsSchema,
  selection: selectionSchema,
});
export type EmailReportRequest = z.infer<typeof emailReportRequestSchema>;

export const sendEmailReportEndpoint = defineEndpoint({
  path: '/reports/email',
  access: 'account',
  requestSchema: emailReportRequestSchema,
  responseSchema: emptySchema,
  maxBodyBytes: MAX_SELECTION_BODY_BYTES,
});
