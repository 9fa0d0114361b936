import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, expect, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { loadDevelopmentEnvironment } from '../../dev/environment.js';
import { parseConfig } from '../../src/config.js';
import type { Dependencies } from '../../src/dependencies.js';
import { startServer } from '../../src/server.js';

/** Parsing drops undeclared properties, so a leaked column fails the comparison. */
function checkResponse(operation, body) {
  const sentBody = JSON.parse(JSON.stringify(body));
  expect(operation.response.parse(sentBody), operation.operationId).toEqual(sentBody);
}

export function createTestEnvironment(databaseUrl: string, mediaDirectory: string, overrides = {}) {
  return loadDevelopmentEnvironment({
    DATABASE_URL: databaseUrl,
    // With maxWorkers in vitest.config.ts, keeps the suite below 100 connections.
    DATABASE_POOL_SIZE: '6',
    MEDIA_DIRECTORY: mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...overrides,
  });
}

export function createClient(url: string, accessToken?: string) {
  const agent = supertest.agent(url);
  return accessToken ? agent.auth(accessToken, { type: 'bearer' }) : agent;
}

export interface TestServer extends Dependencies {
  url: string;
  /** A client without an access token. */
  api: ReturnType<typeof createClient>;
  /** Emails sent during the current test. */
  emails: { to: string; subject: string; text: string }[];
  /** Runs every queued job once now, including those waiting for a retry. */
  runJobs(): Promise<void>;
  /** Starts another server on the same database and media directory, until the file ends. */
  startInstance(options?: object): Promise<TestServer>;
}

function copyTemplateDatabase() {
  return createTemporaryDatabase(inject('templateDatabaseUrl'));
}

/**
 * Gives the test file its own database and a server on it. Rows persist between the file's tests.
 * `createDatabase` returns another database's URL, and `environment` overrides configuration
 * variables; other options go to `startServer`.
 */
export function useTestServer({
  createDatabase = copyTemplateDatabase,
  ...options
} = {}): TestServer {
  const testServer = {} as TestServer;
  const emails = [];
  const instances = [];
  let databaseUrl;
  let mediaDirectory;

  async function startInstance({ environment = {}, ...serverOptions } = {}) {
    const config = parseConfig(createTestEnvironment(databaseUrl, mediaDirectory, environment));
    const mailer = { send: async email => void emails.push(email) };
    const instance = await startServer(config, {
      mailer,
      onResponse: checkResponse,
      ...serverOptions,
    });
    instances.push(instance);
    const { dependencies, port } = instance;
    const url = `http://127.0.0.1:${port}`;

    async function runJobs() {
      await dependencies.pool.query('UPDATE pgboss.job SET start_after = now()');
      while ((await dependencies.jobQueue.runDueJobs(dependencies)) > 0);
    }
    return { ...dependencies, url, api: createClient(url), emails, runJobs, startInstance };
  }

  beforeAll(async () => {
    databaseUrl = await createDatabase();
    mediaDirectory = await mkdtemp(join(tmpdir(), 'pramble-media-'));
    Object.assign(testServer, await startInstance(options));
  });

  beforeEach(() => {
    emails.length = 0;
  });

  afterAll(async () => {
    await Promise.all(instances.map(instance => instance.stop()));
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  });

  return testServer;
}
