import type { ProvisionQuery, ProvisionResponse } from '@legal-rights/contracts/legislation';
import type { ApiResult } from '../../api/apiResult';
import { AccountStore } from '../../runtime/Store';
import { getWordingKey } from './getWordingKey';

/** Provision texts for offline reading. They are account data, because they reveal what the user asked about. */
export class ProvisionStore extends AccountStore {
  private readonly provisions = this.context.storage.openCollection<ProvisionResponse | null>({
    name: 'provisions',
    defaultValue: null,
  });
  // Storage keys are not encrypted, so a record has a random id instead of its article number.
  private readonly recordIds = this.context.storage.openValue<Record<string, string>>({
    name: 'provisionRecordIds',
    defaultValue: {},
  });
  private readonly prefetchedKeys = new Set<string>();

  async readCachedProvision(query: ProvisionQuery): Promise<ProvisionResponse | null> {
    const recordId = this.recordIds.get()[getWordingKey(query)];
    return recordId === undefined ? null : this.provisions.read(recordId);
  }

  async fetchProvision({ actId, article, hash }: ProvisionQuery): Promise<ApiResult<ProvisionResponse>> {
    const query = { actId, article, hash };
    const result = await this.context.api.requestPublic<ProvisionResponse>('GET /provisions', { query });
    if (result.ok) {
      const key = getWordingKey(query);
      const recordId = this.recordIds.get()[key] ?? this.context.services.createUuid();
      void this.recordIds.set({ ...this.recordIds.get(), [key]: recordId });
      void this.provisions.write(recordId, result.data);
    }
    return result;
  }

  async prefetchProvisions(queries: readonly ProvisionQuery[]): Promise<void> {
    for (const query of queries) {
      const key = getWordingKey(query);
      if (this.prefetchedKeys.has(key) || !this.context.api.isOnline.get()) continue;
      this.prefetchedKeys.add(key);
      const hasText = Boolean((await this.readCachedProvision(query))?.paragraphs.length);
      if (!hasText && !(await this.fetchProvision(query)).ok) this.prefetchedKeys.delete(key);
    }
  }

  async clearProvisions(): Promise<void> {
    this.prefetchedKeys.clear();
    await Promise.all([this.recordIds.set({}), this.provisions.clear()]);
  }
}
