import {
  MAX_PROVISION_CHECK_COUNT,
  type ProvisionChangesRequest,
  type ProvisionChangesResponse,
} from '@legal-rights/contracts/legislation';
import { AccountStore } from '../../runtime/Store';
import { getWordingKey } from './getWordingKey';

const CHECK_INTERVAL_MS = 60 * 60 * 1000;

type Wording = ProvisionChangesRequest['provisions'][number];

/** Knows which cited wordings are no longer the law in force. */
export class ProvisionChangeStore extends AccountStore {
  private readonly changedKeys = this.context.storage.openValue<string[]>({
    name: 'changedProvisions',
    defaultValue: [],
  });
  private readonly checkTimesMs = new Map<string, number>();

  isChanged(wording: Wording): boolean {
    return this.changedKeys.get().includes(getWordingKey(wording));
  }

  /** Asks the server about the wordings that were not checked within the last hour. */
  async checkWordings(wordings: readonly Wording[]): Promise<void> {
    const nowMs = this.context.services.getCurrentTime().getTime();
    const dueWordings: Wording[] = [];
    for (const { actId, article, hash } of wordings) {
      const key = getWordingKey({ actId, article, hash });
      if (nowMs - (this.checkTimesMs.get(key) ?? 0) < CHECK_INTERVAL_MS) continue;
      this.checkTimesMs.set(key, nowMs);
      dueWordings.push({ actId, article, hash });
    }
    while (dueWordings.length > 0) await this.checkBatch(dueWordings.splice(0, MAX_PROVISION_CHECK_COUNT));
  }

  async clearChanges(): Promise<void> {
    this.checkTimesMs.clear();
    await this.changedKeys.set([]);
  }

  private async checkBatch(provisions: Wording[]): Promise<void> {
    const checkedKeys = new Set(provisions.map(getWordingKey));
    const result = await this.context.api.requestPublic<ProvisionChangesResponse>(
      'POST /provisions/changes',
      { json: { provisions } },
    );
    if (result.ok) {
      const otherKeys = this.changedKeys.get().filter((key) => !checkedKeys.has(key));
      await this.changedKeys.set([...otherKeys, ...result.data.provisions.map(getWordingKey)]);
    } else {
      for (const key of checkedKeys) this.checkTimesMs.delete(key);
    }
  }
}
