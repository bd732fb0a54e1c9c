import { t } from '@lingui/core/macro';
import { ApiClient, type Session } from '../api/ApiClient';
import { StorageQueue } from '../storage/StorageQueue';
import { StorageScope, type ScopeName, type StoredValue } from '../storage/StorageScope';
import { createState, type State } from './createState';
import type { AppServices } from './services';
import type { StoreClass, StoreContext } from './Store';

interface Scope {
  storage: StorageScope;
  stores: Map<StoreClass<unknown>, unknown>;
}

type Scopes = Record<ScopeName, Scope>;

function createScope(name: ScopeName, queue: StorageQueue): Scope {
  return { storage: new StorageScope(name, queue), stores: new Map() };
}

/** Owns the session, the API client, the storage scopes and the stores that live in them. */
export class AppRuntime {
  readonly services: AppServices;
  readonly session: StoredValue<Session | null>;
  readonly api: ApiClient;
  /** Text of the snackbar. */
  readonly notice: State<string | null>;
  private readonly queue: StorageQueue;
  private readonly scopes: State<Scopes>;

  /** Rejects when the device's storage cannot be opened. */
  static async create(services: AppServices): Promise<AppRuntime> {
    const notice = createState<string | null>(null);
    const queue = new StorageQueue(await services.openStorage(), (error, operation) => {
      services.monitoring.reportError(error);
      if (operation === 'write')
        notice.set(t`Не вдалося зберегти дані на телефоні. Перевірте, чи є вільне місце.`);
    });
    const scopes = { account: createScope('account', queue), device: createScope('device', queue) };
    await Promise.all(Object.values(scopes).map(({ storage }) => storage.preloadValues()));
    return new AppRuntime(services, queue, scopes, notice);
  }

  private constructor(
    services: AppServices,
    queue: StorageQueue,
    scopes: Scopes,
    notice: State<string | null>,
  ) {
    this.services = services;
    this.queue = queue;
    this.notice = notice;
    this.scopes = createState(scopes);
    this.session = scopes.device.storage.openValue<Session | null>({ name: 'session', defaultValue: null });
    this.api = new ApiClient(services, this.session);
    services.network.subscribe((isConnected) => {
      if (isConnected) void this.api.checkConnection();
      else this.api.isOnline.set(false);
    });
  }

  getStore<Instance>(storeClass: StoreClass<Instance>): Instance {
    return this.resolveStore(storeClass, this.scopes.get());
  }

  clearAccountScope(): Promise<void> {
    const { account, device } = this.scopes.get();
    account.storage.close();
    const removal = account.storage.clear();
    this.scopes.set({ account: createScope('account', this.queue), device });
    return removal;
  }

  clearDeviceScope(): Promise<void> {
    return this.scopes.get().device.storage.clear();
  }

  private resolveStore<Instance>(storeClass: StoreClass<Instance>, scopes: Scopes): Instance {
    const { storage, stores } = scopes[storeClass.scope];
    if (!stores.has(storeClass)) {
      // An account store stays within its own account, so a late response cannot reach the next user's stores.
      const getStore: StoreContext['getStore'] = (dependency) =>
        this.resolveStore(dependency, storeClass.scope === 'account' ? scopes : this.scopes.get());
      stores.set(storeClass, new storeClass({ services: this.services, api: this.api, storage, getStore }));
    }
    return stores.get(storeClass) as Instance;
  }
}
