import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { serverDirectory } from '../../src/config.js';
import type { TestServer } from './testServer.js';

/** Runs the production entry point as its own OS process, on the database of `server`. */
export async function startServerProcess({ config }: TestServer, smtpUrl: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: serverDirectory,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: config.databaseUrl,
      DATABASE_POOL_SIZE: '8',
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: config.publicUrl,
      TOKEN_SECRET: config.tokenSecret.export().toString(),
      SMTP_URL: smtpUrl,
      MAIL_FROM: config.mailFrom,
      MEDIA_DIRECTORY: config.mediaDirectory,
      LOG_LEVEL: 'info',
    },
  });
  const exit = once(child, 'exit');
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      if (entry.port) {
        resolve(entry.port);
      }
    });
    void exit.then(([code]) => reject(new Error(`Server process exited with code ${code}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
