import type { Mailer } from '../src/modules/auth/mailer.js';

export const consoleMailer: Mailer = {
  sendSignInCode: (email, code) => {
    // The end-to-end tests parse this line.
    console.log(`Sign-in code for ${email}: ${code}`);
    return Promise.resolve();
  },
};
