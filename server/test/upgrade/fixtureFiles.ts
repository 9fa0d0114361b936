import { join } from 'node:path';

export const fixtureDirectory = join(import.meta.dirname, 'fixtures');

/** Stored tokens are keyed by the secret, so it must not vary with a developer's .env. */
export const fixtureEnvironment = { TOKEN_SECRET: 'secret-of-the-database-fixtures-only' };

export function getFixturePaths(version: string) {
  return {
    dumpPath: join(fixtureDirectory, `${version}.sql.gz`),
    scenarioPath: join(fixtureDirectory, `${version}.json`),
  };
}
