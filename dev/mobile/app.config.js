const { expo: release } = require('@lepta/mobile/app.json');

const shared = JSON.parse(JSON.stringify(release).replaceAll('./assets/', '../../apps/mobile/assets/'));

/** The release's settings, with a browser build and with ids that let it be installed beside the release. */
module.exports = {
  ...shared,
  platforms: [...shared.platforms, 'web'],
  ios: { ...shared.ios, bundleIdentifier: `${shared.ios.bundleIdentifier}.dev` },
  android: { ...shared.android, package: `${shared.android.package}.dev` },
  web: { output: 'single', lang: 'ru', favicon: '../../apps/mobile/assets/favicon.png' },
};
