import { createTransport, type Transporter } from 'nodemailer';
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

const errorReplySchema = z.object({ responseCode: z.int() });

/** Nodemailer reads the message stream only after the server has accepted the `DATA` command. */
function addTransmissionListener(transport: Transporter, listener: () => void): void {
  transport.use('stream', (mail, done) => {
    mail.message.processFunc((stream) => stream.once('end', listener));
    done();
  });
}

export function createSmtpMailer({ environment, logger }: ServerContext): Mailer {
  const { SMTP_URL, SMTP_TIMEOUT_MS, MAIL_FROM } = environmentSchema.parse(environment);
  return {
    sendMail: async (message) => {
      const transport = createTransport({
        url: SMTP_URL,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
        disableFileAccess: true,
        disableUrlAccess: true,
      });
      let isTransmitted = false;
      addTransmissionListener(transport, () => {
        isTransmitted = true;
      });
      try {
        await transport.sendMail({ ...message, from: { name: SENDER_NAME, address: MAIL_FROM } });
      } catch (cause) {
        if (recipientRefusalSchema.safeParse(cause).success) {
          throw new AppError('mail-recipient-refused', 'SMTP server refused message.to', { cause });
        }
        logger.warn('SMTP delivery failed', cause);
        const hasErrorReply = errorReplySchema.safeParse(cause).success;
        const delivery = isTransmitted && !hasErrorReply ? 'unknown' : 'failed';
        throw new AppError('mail-unavailable', `SMTP session ended with delivery=${delivery}`, {
          details: { delivery },
          cause,
        });
      }
    },
  };
}
