import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createApiClient } from '../../src/api/client';
import type { Authentication } from '../../src/api/credentials';
import { createTransport } from '../../src/api/transport';

export const TEST_PASSWORD = 'correct horse battery';

export type Backend = Awaited<ReturnType<typeof startBackend>>;
export type Account = Awaited<ReturnType<Backend['createAccount']>>;

/** The real server, with its own PostgreSQL database and loopback SMTP server. */
export async function startBackend() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/e2eServer.ts'], {
    cwd: path.join(__dirname, '../../server'),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [firstLine] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exit.then(([code]) => Promise.reject(new Error(`The server exited with code ${code}`))),
  ]);
  const { apiUrl, controlUrl, databaseUrl } = JSON.parse(firstLine) as Record<string, string>;
  const sendRequest = createTransport(apiUrl, () => {});
  const publicApi = createApiClient(sendRequest);

  async function sendControlRequest(method: string, controlPath: string) {
    const response = await fetch(controlUrl + controlPath, { method });
    if (!response.ok) {
      throw new Error(`${method} ${controlPath} returned ${response.status}`);
    }
    return response;
  }

  async function listEmails(to: string): Promise<{ subject: string; text: string }[]> {
    return (await sendControlRequest('GET', `/emails?to=${encodeURIComponent(to)}`)).json();
  }

  function toAccount(authentication: Authentication) {
    const { accessToken } = authentication;
    const api = createApiClient(request => sendRequest({ ...request, accessToken }));
    return { ...authentication, api };
  }

  return {
    apiUrl,
    databaseUrl,
    reset: () => sendControlRequest('POST', '/reset'),
    /** Loads the development seed. */
    seed: () => sendControlRequest('POST', '/seed'),
    listEmails,
    /** Returns the code in the latest email whose subject contains subjectPart. */
    async waitForCode(to: string, subjectPart: string) {
      const findCode = async () =>
        (await listEmails(to))
          .findLast(email => email.subject.includes(subjectPart))
          ?.text.match(/\d{6}/)?.[0];
      await expect.poll(findCode).toBeDefined();
      return (await findCode()) as string;
    },
    /** The account's api is the app's typed client, for arranging and checking data. */
    async createAccount(displayName: string) {
      const email = `${displayName.toLowerCase().replace(/\W/g, '')}@example.com`;
      const body = { email, displayName, password: TEST_PASSWORD };
      return toAccount(await publicApi.post('/auth/signup', { body }));
    },
    async logIn(email: string, password: string) {
      return toAccount(await publicApi.post('/auth/login', { body: { email, password } }));
    },
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
