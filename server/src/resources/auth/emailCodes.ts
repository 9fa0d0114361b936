import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { EmailCodePurpose } from '../../database/generated/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { createDigest } from '../../hashing.js';
import { ApiError } from '../../http/errors.js';
import { limits } from '../../limits.js';
import { runRateLimited } from './rateLimits.js';

const { length: codeLength, lifetimeMinutes, maxAttempts } = limits.emailCode;

const wording = {
  sign_in: { subject: 'Your Pramble sign-in code', action: 'sign in' },
  verification: { subject: 'Confirm your email for Pramble', action: 'confirm your email address' },
};

interface CodeRecipient {
  email: string;
  purpose: EmailCodePurpose;
}

function createCodeError(errorCode: string, message: string): ApiError {
  return new ApiError(400, errorCode, message, { code: message });
}

/** Replaces any earlier code for this recipient and purpose, once the email has been accepted. */
export async function sendEmailCode(
  { database, config, mailer }: Dependencies,
  { email, purpose }: CodeRecipient,
): Promise<void> {
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
  const { subject, action } = wording[purpose];
  const text = [
    `Enter this code in Pramble to ${action}:`,
    code,
    `It works once, for ${lifetimeMinutes} minutes. If you didn't ask for it, ignore this email.`,
  ].join('\n\n');
  await mailer.send({ to: email, subject, text });

  const values = {
    codeHash: createDigest(config, 'email-code', email, code),
    attemptCount: 0,
    expiresAt: sql<Date>`now() + make_interval(mins => ${lifetimeMinutes})`,
  };
  await database
    .insertInto('emailCodes')
    .values({ email, purpose, ...values })
    .onConflict(conflict => conflict.columns(['email', 'purpose']).doUpdateSet(values))
    .execute();
}

/** Sends within the request: the user is waiting, and must be told when no email is coming. */
export async function requestEmailCode(
  dependencies: Dependencies,
  recipient: CodeRecipient,
): Promise<void> {
  const sendCode = () =>
    sendEmailCode(dependencies, recipient).catch(error => {
      dependencies.logger.error({ error }, 'Sending an email code failed');
      throw new ApiError(503, 'mail_unavailable', 'We couldn’t send the email. Please try again.');
    });
  await runRateLimited(dependencies, 'codeRequestsByEmail', recipient.email, () =>
    runRateLimited(dependencies, 'dailyCodeRequestsByEmail', recipient.email, sendCode),
  );
}

/**
 * Runs `onValid` in the transaction that consumes the code, so the code stays usable when
 * `onValid` throws. A wrong code costs one attempt.
 */
export async function redeemEmailCode<Result extends object>(
  { database, config }: Dependencies,
  { email, purpose, code }: CodeRecipient & { code: string },
  onValid: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const isRecipient = sql<boolean>`email = ${email} AND purpose = ${purpose}`;
  const result = await database.transaction().execute(async transaction => {
    const storedCode = await transaction
      .updateTable('emailCodes')
      .set({ attemptCount: sql`attempt_count + 1` })
      .where(isRecipient)
      .where('attemptCount', '<', maxAttempts)
      .where('expiresAt', '>', sql<Date>`now()`)
      .returning('codeHash')
      .executeTakeFirstOrThrow(() =>
        createCodeError('code_expired', 'That code has expired. Please ask for a new one.'),
      );
    if (storedCode.codeHash !== createDigest(config, 'email-code', email, code)) {
      // Throwing here would roll back the attempt count.
      return null;
    }
    await transaction.deleteFrom('emailCodes').where(isRecipient).execute();
    return onValid(transaction);
  });
  if (!result) {
    throw createCodeError('invalid_code', 'That code isn’t right. Please check it and try again.');
  }
  return result;
}
