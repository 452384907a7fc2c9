import type { ExpoConfig } from 'expo/config';

import english from './assets/locales/en.json';

const PRIMARY_COLOR = '#1D61E7';
const permissionTexts = english.ios;

/** Pauta's own files. Both are zip archives. */
const exportedTypes = [
  { identifier: 'es.pauta.unit', description: 'Pauta unit', extension: 'pautaunit' },
  { identifier: 'es.pauta.backup', description: 'Pauta backup', extension: 'pautabackup' },
];

const spreadsheetTypes = {
  'org.openxmlformats.spreadsheetml.sheet':
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'com.microsoft.excel.xls': 'application/vnd.ms-excel',
  'org.oasis-open.opendocument.spreadsheet': 'application/vnd.oasis.opendocument.spreadsheet',
  'public.comma-separated-values-text': 'text/csv',
  'public.tab-separated-values-text': 'text/tab-separated-values',
};

// Android labels an unknown extension as a zip or as plain bytes, and CSV in two ways.
const androidMimeTypes = [
  ...Object.values(spreadsheetTypes),
  'text/comma-separated-values',
  'application/zip',
  'application/octet-stream',
];

const config: ExpoConfig = {
  name: 'Pauta',
  slug: 'pauta',
  scheme: 'pauta',
  version: '1.0.0',
  // `web` serves the development preview only.
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { en: './assets/locales/en.json', es: './assets/locales/es.json' },
  ios: {
    bundleIdentifier: 'es.pauta.app',
    supportsTablet: true,
    infoPlist: {
      // Link materials may be http:// pages. The app itself makes no request.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoadsInWebContent: true,
        NSAllowsLocalNetworking: true,
      },
      LSSupportsOpeningDocumentsInPlace: false,
      UTExportedTypeDeclarations: exportedTypes.map(({ identifier, description, extension }) => ({
        UTTypeIdentifier: identifier,
        UTTypeDescription: description,
        UTTypeConformsTo: ['public.data'],
        UTTypeTagSpecification: { 'public.filename-extension': [extension] },
      })),
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Pauta file',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: exportedTypes.map(({ identifier }) => identifier),
        },
        {
          CFBundleTypeName: 'Spreadsheet',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: Object.keys(spreadsheetTypes),
        },
      ],
    },
  },
  android: {
    package: 'es.pauta.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // Requested by the template or by libraries, for features that Pauta does not use.
    // WRITE_EXTERNAL_STORAGE stays: up to Android 9, expo-image-picker needs it to open the camera.
    blockedPermissions: [
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: androidMimeTypes.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  experiments: { inlineModules: { watchedDirectories: ['app-intents'] } },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-video',
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 200, backgroundColor: PRIMARY_COLOR },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    ['expo-secure-store', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    'expo-app-intents',
    './plugins/withAppIntentStrings',
    './plugins/withComputerSupport',
    './plugins/withCriteriaAssets',
    './plugins/withExternalDisplay',
    './plugins/withLauncherShortcuts',
    './plugins/withPrivacyManifest',
    './plugins/withTaskWidgets',
  ],
};

export default config;
