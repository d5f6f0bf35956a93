const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const billingModule = path.resolve(
  __dirname,
  process.env.BILLING_MODULE || 'src/services/billing/noBilling.ts',
);

const config = getDefaultConfig(__dirname);

config.watchFolders = [...config.watchFolders, path.dirname(billingModule)];

config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    context,
    moduleName === 'sonaluna-billing' ? billingModule : moduleName,
    platform,
  );

// The address is inlined into cached modules, which would otherwise outlive a change to it.
config.cacheVersion = `api=${apiUrl}`;

// Metro asks for these options once for every bundle, whether Expo, Gradle or Xcode wants it.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryFiles, bundle, ...rest) => {
  const isPhoneRelease = !bundle.dev && ['ios', 'android'].includes(bundle.platform);
  if (isPhoneRelease && URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(
      `A release build needs an https API address, and EXPO_PUBLIC_API_URL is "${apiUrl}". ` +
        'Set it as in EXPO_PUBLIC_API_URL=https://api.example.com',
    );
  }
  return getTransformOptions(entryFiles, bundle, ...rest);
};

module.exports = config;
