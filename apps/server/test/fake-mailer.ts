import type { Mail } from '../src/auth/mailer';

export function createFakeMailer() {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    async sendMail(mail: Mail) {
      sentMails.push(mail);
    },
    getLatestCode(email: string) {
      const code = sentMails.findLast((mail) => mail.to === email)?.subject.match(/\d+/)?.[0];
      if (!code) throw new Error(`No sign-in code was sent to ${email}`);
      return code;
    },
  };
}
