import escapeHtml from 'escape-html';
import { SIGN_IN_CODE } from '@/domain/account/sign-in-code';
import type { Language } from '@/domain/language';
import { createTranslator } from '@/i18n/create-translator';
import type { MailMessage } from '../mail/mailer';

export function createSignInMail(email: string, code: string, language: Language): MailMessage {
  const t = createTranslator(language);
  const instruction = t('signInMail.instruction');
  const expiry = t('signInMail.expiry', { count: SIGN_IN_CODE.lifetimeMinutes });
  const warning = t('signInMail.warning');
  return {
    to: email,
    subject: t('signInMail.subject'),
    text: [instruction, code, expiry, warning].join('\n\n'),
    html: `<div lang="${language}" style="font: 16px/1.5 sans-serif">
  <p>${escapeHtml(instruction)}</p>
  <p style="font-size: 32px; font-weight: 700; letter-spacing: 6px">${code}</p>
  <p>${escapeHtml(expiry)}</p>
  <p>${escapeHtml(warning)}</p>
</div>`,
  };
}
