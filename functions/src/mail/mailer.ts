export interface MailAttachment {
  filename: string;
  content: string | Buffer;
  contentType: string;
  /** Makes the attachment an inline image, which `html` refers to as `cid:<cid>`. */
  cid?: string;
}

export interface MailMessage {
  /** One address that has passed `emailSchema`. */
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: MailAttachment[];
}

export interface Mailer {
  /**
   * Resolves once the SMTP server has accepted `message`. Rejects with `mail-recipient-refused` or
   * `mail-unavailable`, whose `details.delivery` is `unknown` when the server may have taken the
   * message without replying, and otherwise `failed`.
   */
  sendMail(message: MailMessage): Promise<void>;
}
