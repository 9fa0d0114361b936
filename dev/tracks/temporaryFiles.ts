import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { appendFile, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { TrackLogFiles } from '../../src/recording/trackLog';

/** Real files in a temporary directory, which is removed when the process exits. */
export function createTemporaryFiles(): TrackLogFiles {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'pramble-'));
  process.on('exit', () => rmSync(rootDirectory, { recursive: true }));
  const resolvePath = (path: string) => join(rootDirectory, path);
  return {
    async appendText(path, content) {
      await mkdir(dirname(resolvePath(path)), { recursive: true });
      await appendFile(resolvePath(path), content);
    },
    listDirectory: async path => (existsSync(resolvePath(path)) ? readdir(resolvePath(path)) : []),
    readText: path => readFile(resolvePath(path), 'utf8'),
    remove: path => rm(resolvePath(path), { force: true }),
  };
}
