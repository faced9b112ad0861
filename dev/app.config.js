const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: releaseConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });

module.exports = {
  name: releaseConfig.name,
  slug: releaseConfig.slug,
  scheme: releaseConfig.scheme,
  version: releaseConfig.version,
  userInterfaceStyle: releaseConfig.userInterfaceStyle,
  experiments: releaseConfig.experiments,
  ios: { bundleIdentifier: releaseConfig.ios.bundleIdentifier },
  android: { package: releaseConfig.android.package },
  platforms: ['ios', 'android', 'web'],
  extra: {
    links: {
      privacy: 'https://example.com/privacy',
      store: 'https://example.com/store',
      tip: 'https://example.com/tip',
    },
  },
};
