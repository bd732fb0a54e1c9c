export interface SecretStore {
  /** Resolves to null only when the secret does not exist. Rejects when the store is locked. */
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
}
