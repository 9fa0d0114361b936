import { createSecretKey } from 'node:crypto';
import { resolve } from 'node:path';
import { z } from 'zod';

export const serverDirectory = resolve(import.meta.dirname, '..');

const databaseSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

const environmentSchema = databaseSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(16),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  TOKEN_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  CONTACT_EMAIL: z.email(),
  MEDIA_DIRECTORY: z.string().min(1),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  USER_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = ReturnType<typeof parseConfig>;

function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: NodeJS.ProcessEnv) {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** For command-line tools, which need no other setting. */
export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function parseConfig(environment: NodeJS.ProcessEnv) {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL.replace(/\/$/, ''),
    // Given a string, jsonwebtoken would parse the key again on every request.
    tokenSecret: createSecretKey(values.TOKEN_SECRET, 'utf8'),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    contactEmail: values.CONTACT_EMAIL,
    mediaDirectory: resolve(serverDirectory, values.MEDIA_DIRECTORY),
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    userRequestsPerMinute: values.USER_REQUESTS_PER_MINUTE,
    logLevel: values.LOG_LEVEL,
  };
}
