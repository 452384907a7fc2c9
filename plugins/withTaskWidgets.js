const { readFileSync } = require('node:fs');

const { withFinalizedMod, withPlugins } = require('expo/config-plugins');

const writeProjectFile = require('./writeProjectFile');

const name = 'PendingTasks';
// Neither library localizes the text of the widget gallery.
const description = 'Tareas pendientes · Pending tasks';

/** Each periodic update also sets the midnight alarm again, which follows a change of time zone. */
const UPDATE_PERIOD_MS = 6 * 60 * 60_000;

/** Replaces the empty provider class that react-native-android-widget generates. */
function writeProvider(modConfig) {
  const packageName = `${modConfig.android.package}.widget`;
  const source = readFileSync(require.resolve(`./android/${name}.java`), 'utf8');
  writeProjectFile(
    modConfig,
    `app/src/main/java/${packageName.replaceAll('.', '/')}/${name}.java`,
    source.replace(/^package .*;/, `package ${packageName};`),
  );
  return modConfig;
}

/** Declares the pending tasks widget: expo-widgets on iOS, react-native-android-widget on Android. */
module.exports = function withTaskWidgets(config) {
  const { bundleIdentifier } = config.ios;
  const iosWidget = {
    name,
    description,
    displayName: config.name,
    ios: {
      supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'],
      // iOS 16 adds no margins, so the layout pads itself on every version.
      contentMarginsDisabled: true,
    },
  };
  const androidWidget = {
    name,
    description,
    label: config.name,
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  };
  return withPlugins(withFinalizedMod(config, ['android', writeProvider]), [
    [
      'expo-widgets',
      {
        bundleIdentifier: `${bundleIdentifier}.widgets`,
        groupIdentifier: `group.${bundleIdentifier}`,
        widgets: [iosWidget],
      },
    ],
    ['react-native-android-widget', { widgets: [androidWidget] }],
  ]);
};
