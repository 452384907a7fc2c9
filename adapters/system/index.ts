import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { CrashLogFile, Runtime, SystemAdapters, TaskWidget } from '@/core/ports/system';
import { webDataModule } from '@/modules/web-data';

import { createAndroidWidget } from './androidWidget';
import { authenticator, secureStorage } from './security';
import { voiceActions } from './voiceActions';

const runtime: Runtime = {
  appVersion: Constants.expoConfig?.version ?? '',
  systemName: `${Platform.OS} ${Platform.Version}`,
  subscribeToUncaughtErrors(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      listener(error);
      defaultHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};

function createCrashLogFile(): CrashLogFile {
  const file = new File(Paths.document, 'crash-reports.txt');
  return {
    read: () => (file.exists ? file.textSync() : null),
    write(text) {
      if (!file.exists) file.create();
      file.writeSync(text);
    },
    remove() {
      if (file.exists) file.delete();
    },
  };
}

const iosWidget: TaskWidget = {
  async publish(timeline) {
    // Importing the module registers SwiftUI views and a WidgetKit layout, which exist only on iOS.
    const { iosTaskWidget } = await import('./iosWidget');
    iosTaskWidget.updateTimeline(
      timeline.map(({ startMs, content }) => ({ date: new Date(startMs), props: content })),
    );
  },
};

/** Called while index.ts loads, which is when Android's headless widget task must be registered. */
export function createSystemAdapters(): SystemAdapters {
  const taskWidget = Platform.OS === 'android' ? createAndroidWidget() : iosWidget;
  return {
    authenticator,
    crashLogFile: createCrashLogFile(),
    runtime,
    secureStorage,
    taskWidget,
    voiceActions,
    webData: { clear: () => webDataModule.clear() },
  };
}
