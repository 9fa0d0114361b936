export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** One secret in the platform's keychain or keystore. */
export interface KeychainService {
  /** Returns null when no secret is stored or it cannot be decrypted. */
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  clearSecret(): Promise<void>;
}
