const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// The server's newer Sentry version is hoisted, so npm nests a copy of the app's version under each of
// its dependents. react-hook-form would be bundled twice, as an ES module and as CommonJS.
const SINGLE_COPY_PACKAGES = /^(@sentry\/(core|conventions)|react-hook-form)(\/|$)/;

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false, includeWebFeedback: false });
const { resolveRequest } = config.resolver;

config.resolver.resolveRequest = (context, moduleName, platform) => {
  const overrides = SINGLE_COPY_PACKAGES.test(moduleName) && {
    originModulePath: __filename,
    isESMImport: true,
  };
  return resolveRequest({ ...context, ...overrides }, moduleName, platform);
};

module.exports = config;
