const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const writeProjectFile = require('./writeProjectFile');

const RESOURCE_DIRECTORY = 'app/src/main/res';
const META_DATA_NAME = 'android.app.shortcuts';

const shortcuts = [
  {
    id: 'add_task',
    path: 'action/add-task',
    labels: { en: 'Add a task', es: 'Añadir tarea' },
    iconPath: 'M24,17v14M17,24h14',
  },
  {
    id: 'current_class',
    path: 'action/current-class',
    labels: { en: 'Current class', es: 'Clase actual' },
    iconPath: 'M24,15a9,9 0,1 0,0 18a9,9 0,1 0,0 -18M24,19v5l3,3',
  },
];

function formatShortcuts({ scheme, android }) {
  const elements = shortcuts.map(
    ({ id, path }) => `
  <shortcut android:shortcutId="${id}" android:icon="@drawable/shortcut_${id}" android:shortcutShortLabel="@string/shortcut_${id}">
    <intent android:action="android.intent.action.VIEW" android:data="${scheme}://${path}" android:targetPackage="${android.package}" android:targetClass="${android.package}.MainActivity" />
  </shortcut>`,
  );
  return `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">${elements.join('')}\n</shortcuts>\n`;
}

function formatLabels(language) {
  const elements = shortcuts.map(
    ({ id, labels }) => `  <string name="shortcut_${id}">${labels[language]}</string>\n`,
  );
  return `<resources>\n${elements.join('')}</resources>\n`;
}

function formatIcon(iconPath) {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#EBF1FD" android:pathData="M24,2a22,22 0,1 0,0 44a22,22 0,1 0,0 -44" />
  <path android:strokeColor="#1D61E7" android:strokeWidth="2.5" android:strokeLineCap="round" android:pathData="${iconPath}" />
</vector>
`;
}

function writeResources(modConfig) {
  const resources = {
    'xml/shortcuts.xml': formatShortcuts(modConfig),
    'values/shortcut_strings.xml': formatLabels('en'),
    'values-b+es/shortcut_strings.xml': formatLabels('es'),
    ...Object.fromEntries(
      shortcuts.map(({ id, iconPath }) => [`drawable/shortcut_${id}.xml`, formatIcon(iconPath)]),
    ),
  };
  for (const [path, content] of Object.entries(resources))
    writeProjectFile(modConfig, `${RESOURCE_DIRECTORY}/${path}`, content);
  return modConfig;
}

function declareShortcuts(modConfig) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
  const otherMetaData = (activity['meta-data'] ?? []).filter(
    ({ $ }) => $['android:name'] !== META_DATA_NAME,
  );
  activity['meta-data'] = [
    ...otherMetaData,
    { $: { 'android:name': META_DATA_NAME, 'android:resource': '@xml/shortcuts' } },
  ];
  return modConfig;
}

/** Adds the two actions to the Android launcher icon. They open the documented deep links. */
module.exports = function withLauncherShortcuts(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeResources]),
    declareShortcuts,
  );
};
