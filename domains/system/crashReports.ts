// The log is a file that exists only while crash reports are on. It needs neither the database nor
// the preferences, so it also keeps the errors of opening them.
import { subscribeToErrors } from '@/core/errorReporting';
import type { Adapters } from '@/core/ports/adapters';
import type { CrashLogFile } from '@/core/ports/system';

const MAX_REPORT_COUNT = 20;
const MAX_FRAME_COUNT = 12;
/** A Hermes or V8 frame. Only the function name, the line and the column are kept. */
const FRAME_PATTERN = /^\s+at (?:(?:async |new )?([\w$.<>?]+) \()?.*:(\d+):(\d+)\)?$/;
const ERROR_NAME_PATTERN = /^\w*(Error|Exception)$/;

const REPORT_SEPARATOR = '\n\n';

const changeListeners = new Set<() => void>();

/** Leaves out the message and every path, which can quote names, grades and file names. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  const stack = error.stack ?? '';
  const messageEndIndex = stack.includes(error.message)
    ? stack.indexOf(error.message) + error.message.length
    : 0;
  const frames = stack
    .slice(messageEndIndex)
    .split('\n')
    .flatMap((line) => {
      const [, functionName = 'anonymous', lineNumber, columnNumber] =
        FRAME_PATTERN.exec(line) ?? [];
      return lineNumber ? [`  at ${functionName} ${lineNumber}:${columnNumber}`] : [];
    });
  return [
    ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error',
    ...frames.slice(0, MAX_FRAME_COUNT),
  ].join('\n');
}

/** Splits the text of the log into its reports, newest first. */
export function listCrashReports(logText: string | null): string[] {
  return logText ? logText.split(REPORT_SEPARATOR) : [];
}

export function subscribeToCrashLog(listener: () => void): () => void {
  changeListeners.add(listener);
  return () => changeListeners.delete(listener);
}

function notifyListeners(): void {
  for (const listener of changeListeners) listener();
}

/** Deletes every report, and turns crash reports on or off. */
export function resetCrashLog(crashLogFile: CrashLogFile, isEnabled: boolean): void {
  if (isEnabled) crashLogFile.write('');
  else crashLogFile.remove();
  notifyListeners();
}

let unsubscribers: (() => void)[] = [];

/**
 * Keeps handled and uncaught errors while crash reports are on. A second call replaces the first.
 * It has no stop function, because a render error is reported after the components have unmounted.
 */
export function startCrashLog({
  clock,
  crashLogFile,
  runtime,
}: Pick<Adapters, 'clock' | 'crashLogFile' | 'runtime'>): void {
  function recordError(error: unknown): void {
    try {
      const logText = crashLogFile.read();
      if (logText === null) return;
      const report = [
        new Date(clock.now()).toISOString(),
        `Pauta ${runtime.appVersion}, ${runtime.systemName}`,
        describeError(error),
      ].join('\n');
      const reports = [report, ...listCrashReports(logText)].slice(0, MAX_REPORT_COUNT);
      crashLogFile.write(reports.join(REPORT_SEPARATOR));
      notifyListeners();
    } catch (fileError) {
      // Passing it to reportError would call this function again.
      console.warn(fileError);
    }
  }
  for (const unsubscribe of unsubscribers) unsubscribe();
  unsubscribers = [subscribeToErrors(recordError), runtime.subscribeToUncaughtErrors(recordError)];
}
