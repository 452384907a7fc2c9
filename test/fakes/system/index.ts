import type {
  ClassAnswer,
  CrashLogFile,
  SystemAdapters,
  TaskInvocation,
  WidgetEntry,
} from '@/core/ports/system';

import { createFakeAuthenticator } from './authenticator';

function createFakeVoiceActions() {
  const listeners = new Set<() => void>();
  const voiceActions = {
    answers: [] as ClassAnswer[],
    invocations: [] as TaskInvocation[],
    /** Queues an invocation, as Siri does whether or not JavaScript is running. */
    invoke(invocation: TaskInvocation): void {
      voiceActions.invocations.push(invocation);
      for (const listener of listeners) listener();
    },
    async publishClassAnswers(answers: ClassAnswer[]): Promise<void> {
      const ids = new Set(answers.map(({ startMs }) => startMs));
      if (ids.size < answers.length) throw new Error('more than one entity has the same id');
      if (answers.some(({ text }) => text.trim() === ''))
        throw new Error('an entity has an empty title');
      voiceActions.answers = answers;
    },
    listInvocations: async (): Promise<TaskInvocation[]> => [...voiceActions.invocations],
    async removeInvocation(id: string): Promise<void> {
      voiceActions.invocations = voiceActions.invocations.filter(
        (invocation) => invocation.id !== id,
      );
    },
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return voiceActions;
}

function createFakeRuntime() {
  const listeners = new Set<(error: unknown) => void>();
  return {
    appVersion: '1.0.0',
    systemName: 'fake 1',
    emitUncaughtError: (error: unknown) => listeners.forEach((listener) => listener(error)),
    subscribeToUncaughtErrors(listener: (error: unknown) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeCrashLogFile(): CrashLogFile {
  let storedText: string | null = null;
  return {
    read: () => storedText,
    write: (text) => void (storedText = text),
    remove: () => void (storedText = null),
  };
}

export function createFakeSystemAdapters() {
  const secureValues = new Map<string, string>();
  const taskWidget = {
    timeline: [] as WidgetEntry[],
    async publish(timeline: WidgetEntry[]): Promise<void> {
      taskWidget.timeline = timeline;
    },
  };
  const cookies = new Set<string>();
  const webData = { cookies, clear: async () => cookies.clear() };
  return {
    taskWidget,
    webData,
    authenticator: createFakeAuthenticator(),
    crashLogFile: createFakeCrashLogFile(),
    runtime: createFakeRuntime(),
    voiceActions: createFakeVoiceActions(),
    secureStorage: {
      getItem: (key: string) => secureValues.get(key) ?? null,
      setItem: async (key: string, value: string) => void secureValues.set(key, value),
    },
  } satisfies SystemAdapters;
}
