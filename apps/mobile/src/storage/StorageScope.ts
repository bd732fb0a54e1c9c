import { runInAction } from 'mobx';
import { createState } from '../runtime/createState';
import type { StorageQueue } from './StorageQueue';
import { deserializeValue, serializeValue, type StoredFormat } from './storedFormat';

/** `account` is cleared at sign-out. `device` survives it and is cleared at account deletion. */
export type ScopeName = 'account' | 'device';

/** An observable, immutable value that is loaded before the first screen renders. */
export interface StoredValue<Value> {
  get(): Value;
  /** Updates the value at once and resolves to whether it was stored. The user is told about a failure. */
  set(value: Value): Promise<boolean>;
}

/** Records that are too many or too large to load at launch. Record ids are not encrypted. */
export interface StoredCollection<Value> {
  read(id: string): Promise<Value>;
  write(id: string, value: Value): Promise<boolean>;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}

export class StorageScope {
  private readonly name: ScopeName;
  private readonly queue: StorageQueue;
  private readonly valueResetters: (() => void)[] = [];
  private preloadedItems = new Map<string, string>();
  private isClosed = false;

  constructor(name: ScopeName, queue: StorageQueue) {
    this.name = name;
    this.queue = queue;
  }

  async preloadValues(): Promise<void> {
    this.preloadedItems = await this.queue.readItems(`${this.name}/values/`);
  }

  /** Call once per format, from the store that owns it. */
  openValue<Value>(format: StoredFormat<Value>): StoredValue<Value> {
    const key = `${this.name}/values/${format.name}`;
    const state = createState(this.parseItem(format, this.preloadedItems.get(key) ?? null));
    this.valueResetters.push(() => state.set(format.defaultValue));
    return {
      get: state.get,
      set: (value) => {
        // Queued before observers run, because an observer may set the value again.
        const isStored = this.writeItem(key, serializeValue(format, value));
        state.set(value);
        return isStored;
      },
    };
  }

  openCollection<Value>(format: StoredFormat<Value>): StoredCollection<Value> {
    const prefix = `${this.name}/collections/${format.name}/`;
    return {
      read: async (id) => this.parseItem(format, await this.queue.readItem(prefix + id)),
      write: (id, value) => this.writeItem(prefix + id, serializeValue(format, value)),
      remove: (id) => this.queue.removeItem(prefix + id),
      clear: () => this.queue.removeItems(prefix),
    };
  }

  /** Removes every record and resets the open values to their defaults. */
  clear(): Promise<void> {
    this.preloadedItems.clear();
    runInAction(() => this.valueResetters.forEach((resetValue) => resetValue()));
    return this.queue.removeItems(`${this.name}/`);
  }

  /** Ignores later writes, such as those of a response that arrives after sign-out. */
  close(): void {
    this.isClosed = true;
  }

  private async writeItem(key: string, serializedValue: string): Promise<boolean> {
    return !this.isClosed && this.queue.writeItem(key, serializedValue);
  }

  private parseItem<Value>(format: StoredFormat<Value>, serializedValue: string | null): Value {
    if (serializedValue === null) return format.defaultValue;
    try {
      return deserializeValue(format, serializedValue);
    } catch (error) {
      this.queue.onError(error, 'read');
      return format.defaultValue;
    }
  }
}
