import type { Subscription } from '@legal-rights/contracts/subscriptions';
import { AccountStore } from '../../runtime/Store';

/** The last known state of the subscription, for display. */
export class SubscriptionStore extends AccountStore {
  readonly subscription = this.context.storage.openValue<Subscription | null>({
    name: 'subscription',
    defaultValue: null,
  });

  readonly refresh = async (): Promise<void> => {
    const result = await this.context.api.request<{ subscription: Subscription | null }>(
      'GET /subscriptions/current',
    );
    if (result.ok) await this.subscription.set(result.data.subscription);
  };
}
