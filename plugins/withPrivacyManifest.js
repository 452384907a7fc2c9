/** Apple's reason codes, by API category. */
const apiReasons = {
  // The app's own settings; the widget's timeline in the App Group.
  UserDefaults: ['CA92.1', '1C8F.1'],
  // Files in the app's container; files in the sync directory that the user picked.
  FileTimestamp: ['C617.1', '3B52.1'],
  // Checking for room before a write; showing the free space in Settings.
  DiskSpace: ['E174.1', '85F4.1'],
  // Measuring the time between events in the app.
  SystemBootTime: ['35F9.1'],
};

/** Declares that the app tracks no one and collects no data. */
module.exports = function withPrivacyManifest(config) {
  const privacyManifests = {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(apiReasons).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  };
  return { ...config, ios: { ...config.ios, privacyManifests } };
};
