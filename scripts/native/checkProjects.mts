import assert from 'node:assert/strict';
import { cpSync, existsSync, globSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { resolve } from 'node:path';

import { runExpo } from './runExpo.mts';

const PREBUILD_INPUTS = [
  'app',
  'app.config.ts',
  'app-intents',
  'assets',
  'index.ts',
  'modules',
  'package.json',
  'plugins',
];

/** What the app's manifest requests. docs/building.md also lists what libraries add to it. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Pauta/Info.plist';

/** Text that each generated file must contain. */
const expectedContents: Record<string, string[]> = {
  [ANDROID_MANIFEST]: [
    'android:allowBackup="false"',
    'android:scheme="pauta"',
    '.widget.PendingTasks',
    'android.app.shortcuts',
    'android.hardware.type.pc',
    'android:resizeableActivity="true"',
    'android:mimeType="text/csv"',
    'android:mimeType="application/zip"',
  ],
  [INFO_PLIST]: [
    'PautaAudienceSceneDelegate',
    'es.pauta.unit',
    'public.comma-separated-values-text',
  ],
  'android/app/src/main/res/xml/shortcuts.xml': [
    'pauta://action/add-task',
    'pauta://action/current-class',
  ],
  'android/app/src/main/java/es/pauta/app/widget/PendingTasks.java': ['scheduleMidnightUpdate'],
  'ios/ExpoWidgetsTarget/PendingTasks.swift': ['systemSmall', 'systemLarge'],
  'ios/Pauta.xcodeproj/project.pbxproj': [
    'app-intents',
    'AppShortcuts.strings',
    'SUPPORTS_MAC_DESIGNED_FOR_IPHONE_IPAD',
    'buildCriteria',
  ],
  'android/app/build.gradle': ['buildCriteria'],
  'ios/Pauta/PrivacyInfo.xcprivacy': ['NSPrivacyTracking'],
  'ios/Pauta/Supporting/es.lproj/AppShortcuts.strings': ['Añade una tarea'],
  'ios/Pauta/Supporting/en.lproj/InfoPlist.strings': EXPECTED_IOS_PERMISSIONS,
  'ios/Pauta/Supporting/es.lproj/InfoPlist.strings': EXPECTED_IOS_PERMISSIONS,
};

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, name = '']) => name).sort();
}

function checkPermissions(manifest: string, infoPlist: string): void {
  const androidPermissions = listMatches(
    manifest,
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
  );
  assert.deepEqual(androidPermissions, EXPECTED_ANDROID_PERMISSIONS);
  // expo-dev-client adds the local network permission, and removes it from release builds.
  const iosPermissions = listMatches(
    infoPlist,
    /<key>(NS(?!LocalNetwork)\w+UsageDescription)<\/key>/g,
  );
  assert.deepEqual(iosPermissions, EXPECTED_IOS_PERMISSIONS);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
}

function checkAutolinking(): void {
  for (const platform of ['apple', 'android']) {
    const resolution = runExpo([
      'expo-modules-autolinking',
      'resolve',
      '--platform',
      platform,
      '--json',
    ]);
    for (const name of readdirSync('modules')) {
      if (globSync(`modules/${name}/${platform === 'apple' ? 'ios' : 'android'}`).length === 0)
        continue;
      assert.ok(
        resolution.includes(`modules/${name}/`),
        `module ${name} is not linked on ${platform}`,
      );
    }
  }
}

/** Generates both native projects in `projectDirectory`, and checks what the plugins wrote. */
export function checkProjects(projectDirectory: string): void {
  for (const path of PREBUILD_INPUTS.filter(existsSync))
    cpSync(path, `${projectDirectory}/${path}`, { recursive: true });
  symlinkSync(resolve('node_modules'), `${projectDirectory}/node_modules`);
  runExpo(['expo', 'prebuild', '--no-install'], projectDirectory);

  const readGeneratedFile = (path: string): string =>
    readFileSync(`${projectDirectory}/${path}`, 'utf8');
  for (const [path, expectedTexts] of Object.entries(expectedContents)) {
    const content = readGeneratedFile(path);
    for (const text of expectedTexts) assert.ok(content.includes(text), `${path} lacks ${text}`);
  }
  checkPermissions(readGeneratedFile(ANDROID_MANIFEST), readGeneratedFile(INFO_PLIST));
  checkAutolinking();
  console.log(
    'Native projects: permissions, file types, extensions and local modules are as expected',
  );
}
