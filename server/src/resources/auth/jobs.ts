import { z } from 'zod';
import { defineJob } from '../../jobs/defineJob.js';
import { idSchema } from '../../schemas/common.js';
import { sendEmailCode } from './emailCodes.js';

export const sendVerificationCodeJob = defineJob({
  name: 'send-verification-code',
  payload: z.object({ userId: idSchema }),
  async run(dependencies, { userId }) {
    const user = await dependencies.database
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId)
      .where('isActive', '=', true)
      .where('emailVerifiedAt', 'is', null)
      // The user may have asked for a code while this job waited; a new one would replace it.
      .where('email', 'not in', query =>
        query.selectFrom('emailCodes').select('email').where('purpose', '=', 'verification'),
      )
      .executeTakeFirst();
    if (user) {
      await sendEmailCode(dependencies, { email: user.email, purpose: 'verification' });
    }
  },
});

export const deleteExpiredCredentialsJob = defineJob({
  name: 'delete-expired-credentials',
  payload: z.object({}),
  schedule: '17 * * * *',
  async run({ database }) {
    const now = new Date();
    await database.deleteFrom('sessions').where('expiresAt', '<', now).execute();
    await database.deleteFrom('emailCodes').where('expiresAt', '<', now).execute();
    await database.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
  },
});
