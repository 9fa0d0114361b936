import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { serverDirectory } from '../../src/config.js';
import { createClient, createTestEnvironment, type TestServer } from './testServer.js';

/**
 * Runs the production entry point as an OS process, on the database and media directory of
 * `server`, until the test ends. Rejects with its standard error if it exits before listening.
 */
export async function startServerProcess(
  server: TestServer,
  environment = {},
  commandPrefix: string[] = [],
) {
  const { databaseUrl, mediaDirectory } = server.config;
  const [command, ...commandArguments] = [
    ...commandPrefix,
    ...[process.execPath, '--import', 'tsx', 'src/main.ts'],
  ];
  const child = spawn(command, commandArguments, {
    cwd: serverDirectory,
    env: createTestEnvironment(databaseUrl, mediaDirectory, {
      LOG_LEVEL: 'info',
      USER_REQUESTS_PER_MINUTE: '1000000',
      ...environment,
    }),
  });
  const exitCode = once(child, 'close').then(([code]) => code);

  /** Resolves to the exit code, which is null after SIGKILL. */
  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(async () => void (await sendSignal('SIGKILL')));

  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));
  const logMessages = [];
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      logMessages.push(entry.msg);
      if (entry.msg === 'Listening') {
        resolve(entry.port);
      }
    });
    exitCode.then(() => reject(new Error(errorOutput.trim())));
  });

  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    api: createClient(url),
    logMessages,
    sendSignal,
    /** Returns `user` with a client for this process. */
    connectUser: user => ({ ...user, api: createClient(url, user.accessToken) }),
  };
}
