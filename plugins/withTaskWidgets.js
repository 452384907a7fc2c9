const { withPlugins } = require('expo/config-plugins');

const name = 'PendingTasks';
// Neither library localizes the text of the widget gallery.
const description = 'Tareas pendientes · Pending tasks';

/** Android's minimum. The first update after midnight moves the widget to the new day. */
const UPDATE_PERIOD_MS = 30 * 60_000;

/** Declares the pending tasks widget: expo-widgets on iOS, react-native-android-widget on Android. */
module.exports = function withTaskWidgets(config) {
  const { bundleIdentifier } = config.ios;
  const iosWidget = {
    name,
    description,
    displayName: config.name,
    ios: { supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'] },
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
  return withPlugins(config, [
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
