import { createTransport } from 'nodemailer';
import type { MailSettings } from '../settings';
import type { Mailer } from './mailer';

// A user is waiting for the response, and Nodemailer's defaults are minutes long.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer({ smtpUrl, mailFrom }: MailSettings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from: mailFrom, ...mail });
    },
  };
}
