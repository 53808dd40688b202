import { createTransport } from 'nodemailer';
import type { Config } from '../../config.js';
import type { MailLanguage } from './schemas.js';

export const SIGN_IN_CODE_TTL_MINUTES = 10;
const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendSignInCode: (email: string, code: string, language: MailLanguage) => Promise<void>;
}

function composeMessage(code: string, language: MailLanguage): { subject: string; text: string } {
  switch (language) {
    case 'en':
      return {
        subject: `${code} is your Bowlwise code`,
        text:
          `Your Bowlwise sign-in code is ${code}\n\nIt works for ${SIGN_IN_CODE_TTL_MINUTES} minutes. ` +
          "If you didn't ask for it, you can ignore this email.\n",
      };
    case 'de':
      return {
        subject: `${code} ist dein Bowlwise-Code`,
        text:
          `Dein Anmeldecode für Bowlwise lautet ${code}\n\nEr gilt ${SIGN_IN_CODE_TTL_MINUTES} Minuten. ` +
          'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n',
      };
  }
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendSignInCode: async (email, code, language) => {
      await transport.sendMail({
        from: { name: 'Bowlwise', address: config.MAIL_FROM },
        to: { name: '', address: email },
        ...composeMessage(code, language),
      });
    },
  };
}
