import Joi from 'joi';
import { StorageError } from '../api/errors';
import type { FileService } from '../services/files';
import type { UploadItem } from './uploadTypes';

const FORMAT_VERSION = 1;
const FILE_NAME_PATTERN = /^(.+)\.(\d+)\.json$/;

const fileSchema = Joi.object<{ version: number; item: UploadItem }>({
  version: Joi.valid(FORMAT_VERSION),
  item: Joi.object({
    id: Joi.string(),
    kind: Joi.string(),
    payload: Joi.object(),
    photos: Joi.array().items(Joi.object({ id: Joi.string() }).unknown().optional()),
    dependsOn: Joi.array().items(Joi.string().optional()),
    status: Joi.valid('pending', 'refused', 'discarded'),
    refusalReason: Joi.string().allow(null),
    createdAtMs: Joi.number(),
  }),
}).prefs({ presence: 'required' });

export interface UploadStorage {
  /** `errors` has one entry per item that could not be read. Its files are left untouched. */
  loadItems(): Promise<{ items: UploadItem[]; errors: unknown[] }>;
  writeItem(item: UploadItem): Promise<void>;
  removeItem(id: string): Promise<void>;
}

/**
 * Stores each item as ID.GENERATION.json. Writes are not atomic, so a change goes to a new
 * generation, and older ones are removed afterwards. Calls must not overlap.
 */
export function createUploadStorage(files: FileService, directory: string): UploadStorage {
  /** Oldest generation first. */
  async function listFiles() {
    const names = await files.listDirectory(directory);
    return names
      .flatMap(name => {
        const [, encodedId, generation] = FILE_NAME_PATTERN.exec(name) ?? [];
        return encodedId ? [{ encodedId, generation: Number(generation), name }] : [];
      })
      .sort((first, second) => first.generation - second.generation);
  }

  async function listGenerations(id: string) {
    return (await listFiles()).filter(file => file.encodedId === encodeFileId(id));
  }

  // Oldest first, so that an interruption never leaves an outdated generation as the newest.
  async function removeFiles(generations: { name: string }[]) {
    for (const { name } of generations) {
      await files.remove(`${directory}/${name}`);
    }
  }

  /** Returns null when every generation is truncated: no write of the item ever completed. */
  async function readNewestItem(generations: { name: string }[]): Promise<UploadItem | null> {
    for (const { name } of [...generations].reverse()) {
      const content = parseCompleteJson(await files.readText(`${directory}/${name}`));
      if (content !== null) {
        const { error, value } = fileSchema.validate(content);
        if (error) {
          // Joi's error holds the file's content, which must not reach a crash report.
          throw new Error(`Upload file ${name} is invalid: ${error.message}`);
        }
        return value.item;
      }
    }
    return null;
  }

  return {
    async loadItems() {
      const allFiles = await listFiles();
      const items: UploadItem[] = [];
      const errors: unknown[] = [];
      for (const encodedId of new Set(allFiles.map(file => file.encodedId))) {
        const generations = allFiles.filter(file => file.encodedId === encodedId);
        try {
          const item = await readNewestItem(generations);
          if (item) {
            items.push(item);
          } else {
            await removeFiles(generations);
          }
        } catch (error) {
          errors.push(error);
        }
      }
      items.sort((first, second) => first.createdAtMs - second.createdAtMs);
      return { items, errors };
    },

    async writeItem(item) {
      const olderGenerations = await listGenerations(item.id);
      const generation = (olderGenerations.at(-1)?.generation ?? 0) + 1;
      const path = `${directory}/${encodeFileId(item.id)}.${generation}.json`;
      await files
        .writeText(path, JSON.stringify({ version: FORMAT_VERSION, item }))
        .catch(error => {
          throw new StorageError(`Writing ${path} failed: ${error}`);
        });
      await removeFiles(olderGenerations);
    },

    async removeItem(id) {
      await removeFiles(await listGenerations(id));
    },
  };
}

function encodeFileId(id: string): string {
  return id.replace(/[^\w-]/g, '_');
}

function parseCompleteJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
