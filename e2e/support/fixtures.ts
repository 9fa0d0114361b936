import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { startBackend, type Backend } from './backend';
import { launchPhone, type Phone, type PhoneOptions } from './phone';

interface TestFixtures {
  /** The worker's server, emptied of user data. */
  backend: Backend;
  /** Each call is a separate phone. An uncaught error on any of them fails the test. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

export const test = baseTest.extend<TestFixtures, { workerBackend: Backend }>({
  workerBackend: [
    // Playwright reads a fixture's dependencies from this destructuring pattern.
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  async backend({ workerBackend }, provide) {
    await workerBackend.reset();
    await provide(workerBackend);
  },

  async openPhone({ browser, backend }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      return launchPhone(page, backend.apiUrl, options);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
