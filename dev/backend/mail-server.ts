import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  recipients: string[];
}

export interface MailServer {
  url: string;
  messages: ReceivedMail[];
  stop(): Promise<void>;
}

interface MailServerOptions {
  /** Defaults to a free port. */
  port?: number;
  onMessage?: (message: ReceivedMail) => void;
  /** Replaces handlers of the SMTP server, to inject a fault. */
  smtpOptions?: SMTPServerOptions;
}

/** Starts an SMTP server on loopback that keeps each message in memory. */
export async function startMailServer({
  port = 0,
  onMessage,
  smtpOptions,
}: MailServerOptions = {}): Promise<MailServer> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        const message = { ...mail, recipients };
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
    ...smtpOptions,
  });
  smtpServer.on('error', (error) => console.warn(`SMTP server error: ${error.message}`));
  const server = smtpServer.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
