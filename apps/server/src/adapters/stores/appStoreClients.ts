import { readFileSync } from 'node:fs';
import { AppStoreServerAPIClient, Environment, SignedDataVerifier } from '@apple/app-store-server-library';
import type { InferType } from 'yup';
import type { appStoreConfigurationSchema } from './storeConfiguration.ts';
import { STORE_TIMEOUT_MS, type StoreTransport } from './storeTransport.ts';

/** The library's other environments skip signature checks and must never be used. */
const BASE_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

export interface AppStoreClients {
  apiClient: AppStoreServerAPIClient;
  dataVerifier: SignedDataVerifier;
}

type MakeFetchRequest = AppStoreServerAPIClient['makeFetchRequest'];

export function createAppStoreClients(
  configuration: InferType<typeof appStoreConfigurationSchema>,
  transport: StoreTransport,
  environment: keyof typeof BASE_URLS,
): AppStoreClients {
  /** The library's own request has no timeout. It reads only `ok`, `status` and `json()` of the response. */
  class ApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      ...[path, query, method, body, headers]: Parameters<MakeFetchRequest>
    ): ReturnType<MakeFetchRequest> {
      const url = `${BASE_URLS[environment]}${path}?${query.toString()}`;
      const request = { method, body, headers, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) };
      return transport.fetch(url, request) as unknown as ReturnType<MakeFetchRequest>;
    }
  }

  return {
    apiClient: new ApiClient(
      readFileSync(configuration.APP_STORE_KEY_FILE, 'utf8'),
      configuration.APP_STORE_KEY_ID,
      configuration.APP_STORE_ISSUER_ID,
      configuration.APP_STORE_BUNDLE_ID,
      environment,
    ),
    dataVerifier: new SignedDataVerifier(
      [readFileSync(configuration.APP_STORE_ROOT_CERTIFICATE_FILE)],
      transport.enableOnlineChecks,
      environment,
      configuration.APP_STORE_BUNDLE_ID,
      configuration.APP_STORE_APP_ID,
    ),
  };
}
