import type { KeyValueStorage } from '../device/encryptedStorage';

export type StorageErrorHandler = (error: unknown, operation: 'read' | 'write') => void;

/**
 * Runs storage operations in call order, so that a slow write cannot restore what a later call removed.
 * A failure goes to `onError` and never rejects.
 */
export class StorageQueue {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private readonly storage: KeyValueStorage;
  readonly onError: StorageErrorHandler;

  constructor(storage: KeyValueStorage, onError: StorageErrorHandler) {
    this.storage = storage;
    this.onError = onError;
  }

  /** Returns the readable items whose key starts with `prefix`. Rejects when the keys cannot be listed. */
  async readItems(prefix: string): Promise<Map<string, string>> {
    const items = new Map<string, string>();
    for (const key of await this.listKeys(prefix)) {
      const value = await this.readItem(key);
      if (value !== null) items.set(key, value);
    }
    return items;
  }

  readItem(key: string): Promise<string | null> {
    return this.enqueue('read', null, () => this.storage.readItem(key));
  }

  /** Resolves to whether the item was stored. */
  writeItem(key: string, value: string): Promise<boolean> {
    return this.enqueue('write', false, () => this.storage.writeItem(key, value).then(() => true));
  }

  removeItem(key: string): Promise<void> {
    return this.enqueue('write', undefined, () => this.storage.removeItems([key]));
  }

  removeItems(prefix: string): Promise<void> {
    return this.enqueue('write', undefined, async () =>
      this.storage.removeItems(await this.listKeys(prefix)),
    );
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.listKeys()).filter((key) => key.startsWith(prefix));
  }

  private enqueue<Result>(
    operation: 'read' | 'write',
    failureResult: Result,
    run: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(run).catch((error: unknown) => {
      this.onError(error, operation);
      return failureResult;
    });
    this.lastOperation = result;
    return result;
  }
}
