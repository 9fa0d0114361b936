import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Keys have the form `directory/file` and are never built from unvalidated input. */
export interface MediaStorage {
  /** Atomic and durable: a reader sees the whole content or none of it. */
  write(key: string, content: Buffer): Promise<void>;
  /** Returns null for a missing key. */
  read(key: string): Promise<Buffer | null>;
  /** Deletes a key or a whole directory, if it exists. */
  delete(keyOrDirectory: string): Promise<void>;
  listDirectories(): Promise<string[]>;
  listKeys(directory: string): Promise<string[]>;
  /** Returns null for a missing key. */
  getModifiedTime(key: string): Promise<Date | null>;
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

export async function createFileStorage(rootDirectory: string): Promise<MediaStorage> {
  await mkdir(rootDirectory, { recursive: true });
  return {
    async write(key, content) {
      const filePath = join(rootDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    read: key => readFile(join(rootDirectory, key)).catch(ignoreMissingFile),
    delete: key => rm(join(rootDirectory, key), { recursive: true, force: true }),
    async listDirectories() {
      const entries = await readdir(rootDirectory, { withFileTypes: true });
      return entries.filter(entry => entry.isDirectory()).map(entry => entry.name);
    },
    async listKeys(directory) {
      const fileNames = await readdir(join(rootDirectory, directory)).catch(ignoreMissingFile);
      return (fileNames ?? []).map(fileName => `${directory}/${fileName}`);
    },
    async getModifiedTime(key) {
      const statistics = await stat(join(rootDirectory, key)).catch(ignoreMissingFile);
      return statistics?.mtime ?? null;
    },
  };
}
