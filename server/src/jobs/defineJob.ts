import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';

export interface Job<Payload = unknown> {
  name: string;
  /** Payloads are stored, so they carry IDs and never an email address or a code. */
  payload: z.ZodType<Payload>;
  /** Cron expression (UTC) of a recurring job, which receives `{}`. */
  schedule?: string;
  /** A rejection is retried with backoff, so running twice must be harmless. */
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}
