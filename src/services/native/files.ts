import * as FileSystem from '@dr.pogodin/react-native-fs';
import type { FileService } from '../files';

function resolvePath(path: string): string {
  return `${FileSystem.DocumentDirectoryPath}/pramble/${path}`;
}

function getUri(path: string): string {
  return encodeURI(`file://${resolvePath(path)}`);
}

function exists(path: string): Promise<boolean> {
  return FileSystem.exists(resolvePath(path));
}

async function createParentDirectory(path: string): Promise<void> {
  const absolutePath = resolvePath(path);
  await FileSystem.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

async function remove(path: string): Promise<void> {
  try {
    await FileSystem.unlink(resolvePath(path));
  } catch (error) {
    // unlink rejects a missing path, and only iOS gives that failure an error code.
    if (await exists(path)) {
      throw error;
    }
  }
}

async function downloadFile(url: string, path: string): Promise<void> {
  await createParentDirectory(path);
  try {
    const download = FileSystem.downloadFile({ fromUrl: url, toFile: resolvePath(path) });
    const { statusCode } = await download.promise;
    if (statusCode < 200 || statusCode >= 300) {
      throw new Error(`Download to ${path} failed with HTTP status ${statusCode}`);
    }
  } catch (error) {
    // Android writes in place and leaves a partial file.
    await remove(path);
    throw error;
  }
}

export const fileService: FileService = {
  exists,
  remove,
  getUri,
  downloadFile,
  async listDirectory(path) {
    return (await exists(path)) ? FileSystem.readdir(resolvePath(path)) : [];
  },
  readText: path => FileSystem.readFile(resolvePath(path), 'utf8'),
  async writeText(path, content) {
    await createParentDirectory(path);
    await FileSystem.writeFile(resolvePath(path), content, 'utf8');
  },
  async appendText(path, content) {
    await createParentDirectory(path);
    await FileSystem.appendFile(resolvePath(path), content, 'utf8');
  },
  async importFile(sourceUri, path) {
    await createParentDirectory(path);
    // copyFile rejects an existing destination on iOS, and does not percent-decode its source.
    await remove(path);
    await FileSystem.copyFile(decodeURI(sourceUri), resolvePath(path));
  },
  async createUploadPart(path, mimeType) {
    // The network layer reports a missing file as a network error, which would be retried forever.
    if (!(await exists(path))) {
      throw new Error(`Cannot upload ${path}: the file does not exist`);
    }
    return { uri: getUri(path), name: path.slice(path.lastIndexOf('/') + 1), type: mimeType };
  },
};
