import type { FileService } from '../../src/services/files';
import type { KeyValueStorage } from '../../src/services/storage';

export type DiskValue = string | Blob;

/** Backs the fake files and key-value storage. Relaunch an app by reusing its disk. */
export interface FakeDisk {
  entries: Map<string, DiskValue>;
  /** The preview mirrors each change to IndexedDB. An undefined value is a removal. */
  saveEntry?(key: string, value: DiskValue | undefined): Promise<void>;
  /** The preview makes object URLs. Without it, a file has a URI that nothing can load. */
  createUri?(content: Blob): string;
  /** The preview fetches. Without it, a file's content is the text of its source URI. */
  readUri?(uri: string): Promise<Blob>;
}

function createDiskPartition(disk: FakeDisk, prefix: string, isDiskFull: () => boolean) {
  return {
    read: (name: string) => disk.entries.get(prefix + name),
    listNames: () =>
      [...disk.entries.keys()]
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    async write(name: string, value: DiskValue) {
      if (isDiskFull()) {
        throw new Error(`ENOSPC: no space left on device, write '${name}'`);
      }
      disk.entries.set(prefix + name, value);
      await disk.saveEntry?.(prefix + name, value);
    },
    async remove(name: string) {
      disk.entries.delete(prefix + name);
      await disk.saveEntry?.(prefix + name, undefined);
    },
  };
}

export function createFakeStorage(disk: FakeDisk, isDiskFull: () => boolean): KeyValueStorage {
  const partition = createDiskPartition(disk, 'storage:', isDiskFull);
  return {
    getItem: async key => (partition.read(key) as string | undefined) ?? null,
    setItem: partition.write,
    removeItem: partition.remove,
    getAllKeys: async () => partition.listNames(),
  };
}

export function createFakeFiles(disk: FakeDisk, isDiskFull: () => boolean): FileService {
  const partition = createDiskPartition(disk, 'file:', isDiskFull);
  const listTree = (path: string) =>
    partition.listNames().filter(name => name === path || name.startsWith(`${path}/`));

  function readFile(path: string): DiskValue {
    const content = partition.read(path);
    if (content === undefined) {
      throw new Error(`ENOENT: no such file, open '${path}'`);
    }
    return content;
  }

  async function copyFromUri(uri: string, path: string) {
    await partition.write(path, disk.readUri ? await disk.readUri(uri) : uri);
  }

  return {
    exists: async path => listTree(path).length > 0,
    async listDirectory(path) {
      const childNames = listTree(path).map(name => name.slice(path.length + 1).split('/')[0]);
      return [...new Set(childNames)].filter((name): name is string => Boolean(name));
    },
    readText: async path => String(readFile(path)),
    writeText: partition.write,
    appendText: (path, content) => partition.write(path, `${partition.read(path) ?? ''}${content}`),
    importFile: copyFromUri,
    downloadFile: copyFromUri,
    async remove(path) {
      await Promise.all(listTree(path).map(partition.remove));
    },
    getUri(path) {
      const content = partition.read(path);
      return typeof content === 'object' && disk.createUri
        ? disk.createUri(content)
        : `file:///${path}`;
    },
    createUploadPart: async (path, type) => new Blob([readFile(path)], { type }),
  };
}
