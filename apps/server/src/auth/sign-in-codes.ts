import { createHmac, randomInt } from 'node:crypto';
import { ApiError } from '@restaurant-list/core/api-error';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@restaurant-list/core/auth';
import { DAY_MS, HOUR_MS } from '@restaurant-list/core/time';
import type { Context } from '../services';
import { consumeChallenge, saveChallenge } from './challenges';
import type { Mail } from './mailer';

export type SignInCodesContext = Pick<
  Context,
  'database' | 'clock' | 'logger' | 'mailer' | 'rateLimiters' | 'settings'
>;

export interface SignInCodes {
  sendCode(email: string, clientNetwork: string): Promise<void>;
  /** Consumes the code, or throws an ApiError when it is wrong, expired or already used. */
  verifyCode(email: string, code: string, clientNetwork: string): Promise<void>;
}

export function createSignInCodes({
  database,
  clock,
  logger,
  mailer,
  rateLimiters,
  settings,
}: SignInCodesContext): SignInCodes {
  // One network gets a tenth of an email's daily budget, so it cannot lock the owner out.
  const sendsByNetwork = rateLimiters.createRequestLimiter({
    name: 'sends-by-network',
    maxCount: 120,
    windowMs: HOUR_MS,
  });
  const sendsByPair = rateLimiters.createRequestLimiter({
    name: 'sends-by-pair',
    maxCount: 20,
    windowMs: DAY_MS,
  });
  const sendsByEmail = rateLimiters.createRequestLimiter({
    name: 'sends-by-email',
    maxCount: 200,
    windowMs: DAY_MS,
  });
  // Each new email adds counters, so a network may not try an unlimited number of them.
  const checksByNetwork = rateLimiters.createRequestLimiter({
    name: 'checks-by-network',
    maxCount: 600,
    windowMs: HOUR_MS,
  });
  const failuresByPair = rateLimiters.createGuessLimiter({
    name: 'failures-by-pair',
    maxCount: 20,
    windowMs: DAY_MS,
  });
  const failuresByEmail = rateLimiters.createGuessLimiter({
    name: 'failures-by-email',
    maxCount: 200,
    windowMs: DAY_MS,
  });

  function hashCode(email: string, code: string): Buffer {
    return createHmac('sha256', settings.secretKey).update(`${email} ${code}`).digest();
  }

  return {
    async sendCode(email, clientNetwork) {
      await sendsByNetwork.consume(clientNetwork);
      await sendsByPair.consume(`${email} ${clientNetwork}`);
      await sendsByEmail.consume(email);

      const code = generateCode();
      await saveChallenge(database, { email, codeHash: hashCode(email, code) }, clock.now());
      try {
        await mailer.sendMail(composeCodeMail(email, code));
      } catch (error) {
        // Only the code is logged, because an SMTP error message can quote the recipient.
        logger.error(
          { code: (error as NodeJS.ErrnoException).code },
          'Sending sign-in mail failed',
        );
        throw new ApiError(503, 'mail_unavailable', "Can't sign in right now");
      }
    },

    async verifyCode(email, code, clientNetwork) {
      await checksByNetwork.consume(clientNetwork);
      // Counted first and refunded on success, so parallel guesses cannot exceed the budget.
      const pair = `${email} ${clientNetwork}`;
      await failuresByPair.consume(pair);
      await failuresByEmail.consume(email);

      const challenge = { email, codeHash: hashCode(email, code) };
      if (!(await consumeChallenge(database, challenge, clock.now()))) {
        throw new ApiError(401, 'invalid_code', 'That code is wrong or has expired');
      }
      await failuresByPair.refund(pair);
      await failuresByEmail.refund(email);
    },
  };
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function composeCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Restaurant List code`,
    text: [
      `Enter ${code} in Restaurant List to sign in.`,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this email.`,
    ].join('\n\n'),
  };
}
