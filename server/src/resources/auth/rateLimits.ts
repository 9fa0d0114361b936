import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Dependencies } from '../../dependencies.js';
import { createDigest } from '../../hashing.js';
import { ApiError, RateLimitError } from '../../http/errors.js';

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

function createKey({ config }: Dependencies, subject: string | undefined): string {
  return createDigest(config, 'rate-limit', subject);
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
  return consumePoint(createLimiter(dependencies, name), createKey(dependencies, subject));
}

/**
 * As enforceRateLimit, but returns the point when `action` fails for a reason other than a refusal.
 * Retries during an outage would otherwise lock the user out after it has ended.
 */
export async function runRateLimited(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
  action: () => Promise<void>,
): Promise<void> {
  await enforceRateLimit(dependencies, name, subject);
  try {
    await action();
  } catch (error) {
    if (!(error instanceof ApiError && error.status < 500)) {
      await createLimiter(dependencies, name).reward(createKey(dependencies, subject));
    }
    throw error;
  }
}

export async function resetRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await createLimiter(dependencies, name).delete(createKey(dependencies, subject));
}
