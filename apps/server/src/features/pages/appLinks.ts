import { LAWYER_SHARE_PATH } from '@legal-rights/contracts/lawyers';
import type { Hono } from 'hono';
import { html } from 'hono/html';
import { object, string } from 'yup';
import { parseConfiguration, type Environment } from '../../configuration/parseConfiguration.ts';
import type { Markup } from './layout.ts';

/** The store adapters validate the other variables that this file reads. */
export const appLinkConfigurationSchema = object({
  APPLE_TEAM_ID: string().matches(/^[A-Z0-9]{10}$/, '${path} must be 10 capital letters or digits'),
  ANDROID_CERTIFICATE_FINGERPRINTS: string()
    .uppercase()
    .matches(
      /^(?:[0-9A-F]{2}(?::[0-9A-F]{2}){31}(?:, *(?!$)|$))+$/,
      '${path} must be comma-separated SHA-256 fingerprints, such as 14:6D:…:E5',
    ),
});

/** Lets iOS and Android open share links in the app. A platform without its variables gets 404. */
export function serveAssociationFiles(app: Hono, environment: Environment): void {
  const { APPLE_TEAM_ID, ANDROID_CERTIFICATE_FINGERPRINTS } = parseConfiguration(
    appLinkConfigurationSchema,
    environment,
  );
  const { APP_STORE_BUNDLE_ID, GOOGLE_PLAY_PACKAGE_NAME } = environment;
  if (APPLE_TEAM_ID && APP_STORE_BUNDLE_ID) {
    const details = [
      {
        appIDs: [`${APPLE_TEAM_ID}.${APP_STORE_BUNDLE_ID}`],
        components: [{ '/': `${LAWYER_SHARE_PATH}/*` }],
      },
    ];
    app.get('/.well-known/apple-app-site-association', (http) => http.json({ applinks: { details } }));
  }
  if (ANDROID_CERTIFICATE_FINGERPRINTS && GOOGLE_PLAY_PACKAGE_NAME) {
    const target = {
      namespace: 'android_app',
      package_name: GOOGLE_PLAY_PACKAGE_NAME,
      sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS.split(/, */),
    };
    app.get('/.well-known/assetlinks.json', (http) =>
      http.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]),
    );
  }
}

export function renderStoreLinks({ APP_STORE_APP_ID, GOOGLE_PLAY_PACKAGE_NAME }: Environment): Markup {
  return html`
    ${APP_STORE_APP_ID && html`<a class="button tonal" href="https://apps.apple.com/app/id${APP_STORE_APP_ID}">App Store</a>`}
    ${
      GOOGLE_PLAY_PACKAGE_NAME &&
      html`<a
        class="button tonal"
        href="https://play.google.com/store/apps/details?id=${GOOGLE_PLAY_PACKAGE_NAME}"
        >Google Play</a
      >`
    }
  `;
}
