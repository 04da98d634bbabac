import { once } from 'node:events';
import type { Server } from 'node:http';
import express from 'express';
import { BACKEND_HOST, PORTS } from '../backend-addresses';
import type { MailboxMessage } from '../read-mailbox';
import type { ReceivedMail } from './mail-server';

function summarizeMessage({
  subject = '',
  text = '',
  html,
  replyTo,
  attachments,
}: ReceivedMail): MailboxMessage {
  return {
    subject,
    text,
    html: html || '',
    replyTo: replyTo?.text ?? null,
    attachmentNames: attachments.map(({ filename = '' }) => filename),
  };
}

/** Serves `GET /<recipient>`, from which the test logins and screen tests read sign-in codes. */
export async function startMailboxServer(messages: ReceivedMail[]): Promise<Server> {
  const server = express()
    .get('/:recipient', (request, response) => {
      const received = messages.filter(({ recipients }) =>
        recipients.includes(request.params.recipient),
      );
      response.set('Access-Control-Allow-Origin', '*').json(received.map(summarizeMessage));
    })
    .listen(PORTS.mailbox, BACKEND_HOST);
  await once(server, 'listening');
  return server;
}
