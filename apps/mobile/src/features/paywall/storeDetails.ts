import type { Store } from '@legal-rights/contracts/subscriptions';

export const STORE_DETAILS: Record<Store, { storeName: string; subscriptionsUrl: string }> = {
  apple: { storeName: 'App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' },
  google: {
    storeName: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};
