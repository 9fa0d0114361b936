/** A multipart file field: a descriptor on a phone, where the network layer reads the file. */
export type UploadPart = { uri: string; name: string; type: string } | Blob;

/**
 * The app's private storage, excluded from backups. Paths are relative, because the iOS container
 * moves between updates. Operations that write create missing parent directories. No write is
 * atomic, and any write can fail on a full disk.
 */
export interface FileService {
  exists(path: string): Promise<boolean>;
  /** Returns entry names, or an empty array when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, content: string): Promise<void>;
  appendText(path: string, content: string): Promise<void>;
  /** Copies a picker's temporary file into private storage. */
  importFile(sourceUri: string, path: string): Promise<void>;
  downloadFile(url: string, path: string): Promise<void>;
  /** Removes a file or a directory tree. Succeeds when the path does not exist. */
  remove(path: string): Promise<void>;
  /** Returns a URI that an Image can display. */
  getUri(path: string): string;
  createUploadPart(path: string, mimeType: string): Promise<UploadPart>;
}
