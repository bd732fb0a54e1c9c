import type { ActListResponse } from '@legal-rights/contracts/legislation';
import { createState } from '../../runtime/createState';
import { DeviceStore } from '../../runtime/Store';

type ImportedAct = ActListResponse['acts'][number];

export class ActListStore extends DeviceStore {
  private readonly acts = createState<ImportedAct[]>([]);

  findAct(actId: string): ImportedAct | undefined {
    return this.acts.get().find((act) => act.actId === actId);
  }

  readonly refresh = async (): Promise<void> => {
    const result = await this.context.api.requestPublic<ActListResponse>('GET /acts');
    if (result.ok) this.acts.set(result.data.acts);
  };
}
