import type { Mailer } from '../src/auth/mailer';

export const terminalMailer: Mailer = {
  sendMail({ to, subject }) {
    console.log(`\nMail to ${to}: ${subject}\n`);
    return Promise.resolve();
  },
};
