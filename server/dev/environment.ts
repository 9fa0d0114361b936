import { join } from 'node:path';
import dotenv from 'dotenv';
import { parseConfig, serverDirectory, type Config } from '../src/config.js';

const developmentDefaults = {
  PUBLIC_URL: 'http://localhost:3000',
  TOKEN_SECRET: 'development-secret-not-for-production',
  // Never contacted: each entry point supplies its own mailer or SMTP address.
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Pramble <hello@pramble.test>',
  CONTACT_EMAIL: 'hello@pramble.test',
  LOG_LEVEL: 'warn',
};

/** Precedence: `overrides`, the environment, .env, .env.example, development defaults. */
export function loadDevelopmentEnvironment(overrides: NodeJS.ProcessEnv = {}): NodeJS.ProcessEnv {
  const path = ['.env', '.env.example'].map(fileName => join(serverDirectory, fileName));
  const { parsed } = dotenv.config({ path, processEnv: {}, quiet: true });
  return { ...developmentDefaults, ...parsed, ...process.env, ...overrides };
}

export function loadDevelopmentConfig(overrides: NodeJS.ProcessEnv = {}): Config {
  return parseConfig(loadDevelopmentEnvironment(overrides));
}
