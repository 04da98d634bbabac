import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { AppError } from '@/domain/errors/app-error';
import type { ServerContext } from '../server-context';
import type { Mailer } from './mailer';

const SENDER_NAME = 'Merestone';

const environmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SMTP_TIMEOUT_MS: z.coerce.number().int().positive().default(10_000),
  MAIL_FROM: z.email(),
});

/** A 5xx reply to `RCPT TO` is permanent, so a retry with the same address cannot succeed. */
const recipientRefusalSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.int().min(500),
});

/** The connection stalled or closed without a reply, so the server may have taken the message. */
const lostReplySchema = z.union([
  z.object({ timeoutType: z.literal('SOCKET_TIMEOUT') }),
  z.object({ code: z.literal('ECONNECTION'), responseCode: z.undefined().optional() }),
  z.object({ originalCode: z.literal('ECONNRESET') }),
]);

export function createSmtpMailer({ environment, logger }: ServerContext): Mailer {
  const { SMTP_URL, SMTP_TIMEOUT_MS, MAIL_FROM } = environmentSchema.parse(environment);
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    sendMail: async (message) => {
      try {
        await transport.sendMail({ ...message, from: { name: SENDER_NAME, address: MAIL_FROM } });
      } catch (cause) {
        if (recipientRefusalSchema.safeParse(cause).success) {
          throw new AppError('mail-recipient-refused', 'SMTP server refused message.to', { cause });
        }
        logger.warn('SMTP delivery failed', cause);
        const delivery = lostReplySchema.safeParse(cause).success ? 'unknown' : 'failed';
        throw new AppError('mail-unavailable', `SMTP session ended with delivery=${delivery}`, {
          details: { delivery },
          cause,
        });
      }
    },
  };
}
