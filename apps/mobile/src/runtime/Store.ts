import type { ApiClient } from '../api/ApiClient';
import type { ScopeName, StorageScope } from '../storage/StorageScope';
import type { AppServices } from './services';

export interface StoreClass<Instance> {
  readonly scope: ScopeName;
  new (context: StoreContext): Instance;
}

export interface StoreContext {
  services: AppServices;
  api: ApiClient;
  /** Storage of the store's own scope. */
  storage: StorageScope;
  getStore: <Instance>(storeClass: StoreClass<Instance>) => Instance;
}

abstract class Store {
  protected readonly context: StoreContext;

  constructor(context: StoreContext) {
    this.context = context;
  }
}

/** Created on first use. Discarded with its stored data when the user signs out or changes. */
export abstract class AccountStore extends Store {
  static readonly scope = 'account';
}

/** Created on first use. Its stored data survives sign-out and is cleared at account deletion. */
export abstract class DeviceStore extends Store {
  static readonly scope = 'device';
}
