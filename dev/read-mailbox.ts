import { MAILBOX_URL } from './backend-addresses';

export interface MailboxMessage {
  subject: string;
  text: string;
  html: string;
  replyTo: string | null;
  attachmentNames: string[];
}

/** Returns the messages that the development SMTP server received for `recipient`, oldest first. */
export async function readMailbox(recipient: string): Promise<MailboxMessage[]> {
  const response = await fetch(`${MAILBOX_URL}/${encodeURIComponent(recipient)}`);
  return response.json();
}
