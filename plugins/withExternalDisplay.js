const { withInfoPlist } = require('expo/config-plugins');

/** Declares the external scene, with its own delegate, for iOS versions before 27. */
module.exports = function withExternalDisplay(config) {
  return withInfoPlist(config, (plistConfig) => {
    const manifest = plistConfig.modResults.UIApplicationSceneManifest;
    manifest.UISceneConfigurations.UIWindowSceneSessionRoleExternalDisplayNonInteractive = [
      {
        UISceneConfigurationName: 'Audience',
        UISceneDelegateClassName: 'PautaAudienceSceneDelegate',
      },
    ];
    return plistConfig;
  });
};
