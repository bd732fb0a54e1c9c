import type { DatabaseContext } from '../../context.ts';
import type { StoreVerifiers } from '../../features/subscriptions/storeVerifier.ts';
import { createAppStoreVerifier } from './appStoreVerifier.ts';
import { createGooglePlayVerifier } from './googlePlayVerifier.ts';
import type { StoreTransport } from './storeTransport.ts';

export function createStoreVerifiers(
  { environment, logger }: DatabaseContext,
  transport: StoreTransport,
): StoreVerifiers {
  const verifiers = {
    apple: environment.APP_STORE_BUNDLE_ID ? createAppStoreVerifier(environment, transport) : undefined,
    google: environment.GOOGLE_PLAY_PACKAGE_NAME
      ? createGooglePlayVerifier(environment, transport)
      : undefined,
  };
  for (const [store, verifier] of Object.entries(verifiers)) {
    if (!verifier) logger.warn({ store }, 'Store is not configured, so its purchases are refused');
  }
  return verifiers;
}
