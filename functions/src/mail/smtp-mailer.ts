import type { ServerContext } from '../server-context';
import type { Mailer } from './mailer';

export function createSmtpMailer(context: ServerContext): Mailer {
  return {} as Mailer;
}
