const {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  withXcodeProject,
} = require('expo/config-plugins');

/** A Chromebook may lack any of these. Declaring `type.pc` also delivers mouse input untranslated. */
const OPTIONAL_FEATURES = [
  'camera',
  'camera.autofocus',
  'microphone',
  'touchscreen',
  'type.pc',
].map((name) => `android.hardware.${name}`);

function enableChromeOs(modConfig) {
  const { manifest } = modConfig.modResults;
  const otherFeatures = (manifest['uses-feature'] ?? []).filter(
    ({ $ }) => !OPTIONAL_FEATURES.includes($['android:name']),
  );
  manifest['uses-feature'] = [
    ...otherFeatures,
    ...OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    })),
  ];
  AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$[
    'android:resizeableActivity'
  ] = 'true';
  return modConfig;
}

function enableMac(modConfig) {
  modConfig.modResults.addToBuildSettings('SUPPORTS_MAC_DESIGNED_FOR_IPHONE_IPAD', 'YES');
  return modConfig;
}

function enablePointerInput(modConfig) {
  modConfig.modResults.UIApplicationSupportsIndirectInputEvents = true;
  return modConfig;
}

/** Runs the iPad app on Apple silicon Macs and the Android app on ChromeOS, in resizable windows. */
module.exports = function withComputerSupport(config) {
  return withInfoPlist(
    withXcodeProject(withAndroidManifest(config, enableChromeOs), enableMac),
    enablePointerInput,
  );
};
