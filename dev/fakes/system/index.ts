import type { AuthenticationResult, SecurityLevel, SystemAdapters } from '@/core/ports/system';
import { selectWidgetContent } from '@/domains/system/widgetTimeline';
import { createFakeSystemAdapters } from '@/test/fakes/system';

import { defineCommand, defineCondition } from '../../previewControls';
import type { PreviewBase } from '../previewBase';

export function createPreviewSystemAdapters({ clock }: PreviewBase): SystemAdapters {
  const fakes = createFakeSystemAdapters();
  const { authenticator, runtime, taskWidget, voiceActions } = fakes;

  defineCondition({
    name: 'screenLock',
    label: 'Screen lock',
    values: ['biometric', 'passcode', 'none'],
    apply: (value) => (authenticator.securityLevel = value as SecurityLevel),
  });
  defineCondition({
    name: 'biometricPrompt',
    label: 'Biometric prompt',
    values: ['success', 'failed', 'passcodeRequired'],
    // The simulated teacher always knows the passcode.
    apply: (value) =>
      (authenticator.respond = async ({ allowsPasscode }) =>
        allowsPasscode ? 'success' : (value as AuthenticationResult)),
  });
  defineCommand('getPromptCount', () => authenticator.requests.length);
  defineCommand('getWidgetContent', () => selectWidgetContent(taskWidget.timeline, clock.now()));
  defineCommand('invokeAddTask', voiceActions.invoke);
  defineCommand('throwUncaughtError', (message: string) =>
    runtime.emitUncaughtError(new TypeError(message)),
  );

  return {
    ...fakes,
    crashLogFile: {
      read: () => localStorage.getItem('crashLog'),
      write: (text) => localStorage.setItem('crashLog', text),
      remove: () => localStorage.removeItem('crashLog'),
    },
    secureStorage: {
      getItem: (key) => localStorage.getItem(`secure:${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    },
  };
}
