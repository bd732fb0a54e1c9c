const { withAndroidManifest } = require('expo/config-plugins');

/** Both platforms report an app as missing unless its scheme is declared. */
const MESSENGER_SCHEMES = ['tg', 'whatsapp'];

function withMessengerQueries(config) {
  config.ios.infoPlist.LSApplicationQueriesSchemes = MESSENGER_SCHEMES;
  return withAndroidManifest(config, (manifestConfig) => {
    const intent = MESSENGER_SCHEMES.map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme, 'android:host': '*' } }],
    }));
    (manifestConfig.modResults.manifest.queries ??= []).push({ intent });
    return manifestConfig;
  });
}

/** Opens the server's share links in the app, and lets the app detect installed messengers. */
module.exports = function withLawyerLinks(config, { apiUrl }) {
  // The platforms verify the association over HTTPS only.
  if (apiUrl?.startsWith('https:')) {
    const host = new URL(apiUrl).hostname;
    config.ios.associatedDomains = [`applinks:${host}`];
    config.android.intentFilters = [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/lawyer/' }],
      },
    ];
  }
  return withMessengerQueries(config);
};
