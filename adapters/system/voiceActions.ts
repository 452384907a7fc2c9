import * as AppIntents from 'expo-app-intents';

import type { VoiceActions } from '@/core/ports/system';

/** app-intents/ uses the same two names. On Android, expo-app-intents does nothing. */
const ADD_TASK_INTENT = 'addTask';
const CLASS_ANSWER_KIND = 'classAnswer';

export const voiceActions: VoiceActions = {
  publishClassAnswers: (answers) =>
    AppIntents.setEntityCatalogAsync(
      CLASS_ANSWER_KIND,
      answers.map(({ startMs, endMs, text }) => ({
        id: String(startMs),
        title: text,
        metadata: { startMs: String(startMs), endMs: String(endMs) },
        hideInSpotlight: true,
      })),
    ),
  async listInvocations() {
    const invocations = await AppIntents.getPendingInvocationsAsync();
    return invocations
      .filter(({ name }) => name === ADD_TASK_INTENT)
      .map(({ id, params }) => ({ id, parameters: params }));
  },
  removeInvocation: AppIntents.removePendingInvocationAsync,
  subscribe(onInvocation) {
    const subscription = AppIntents.addAppIntentListener(onInvocation);
    return () => subscription.remove();
  },
};
