import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Dependencies } from '../../dependencies.js';
import { createDigest } from '../../hashing.js';
import { RateLimitError } from '../../http/errors.js';

const MINUTE_SECONDS = 60;
const DAY_SECONDS = 24 * 60 * MINUTE_SECONDS;

export const rateLimits = {
  // Generous, because a mobile network puts many phones behind one address.
  authenticationByIp: { points: 200, duration: 15 * MINUTE_SECONDS },
  passwordAttemptsByEmail: { points: 10, duration: 15 * MINUTE_SECONDS },
  codeRequestsByEmail: { points: 5, duration: 15 * MINUTE_SECONDS },
  // Bounds guessing, since each new code brings new attempts.
  dailyCodeRequestsByEmail: { points: 15, duration: DAY_SECONDS },
  dailyUploadsByUser: { points: 500, duration: DAY_SECONDS },
  dailyReportsByUser: { points: 100, duration: DAY_SECONDS },
};

type RateLimitName = keyof typeof rateLimits;

function createLimiter({ pool }: Dependencies, name: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...rateLimits[name],
    keyPrefix: name,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

export async function consumePoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    throw error instanceof RateLimiterRes ? new RateLimitError(error.msBeforeNext) : error;
  }
}

/** Counts one attempt by `subject` across all server processes; throws a 429 beyond the limit. */
export function enforceRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string | undefined,
): Promise<void> {
  const key = createDigest(dependencies.config, 'rate-limit', subject);
  return consumePoint(createLimiter(dependencies, name), key);
}

export async function resetRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const key = createDigest(dependencies.config, 'rate-limit', subject);
  await createLimiter(dependencies, name).delete(key);
}
