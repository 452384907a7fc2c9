import type { ExpoConfig } from 'expo/config';

const PRIMARY_COLOR = '#1D61E7';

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
  ios: { bundleIdentifier: 'es.pauta.app', supportsTablet: true },
  android: {
    package: 'es.pauta.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins: ['expo-router'],
};

export default config;
