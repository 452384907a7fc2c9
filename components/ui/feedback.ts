import { create } from 'zustand';

import type { JobOptions } from '@/core/async';
import { reportError } from '@/core/errorReporting';
import { CancellationError, isStorageFullError, UserFacingError } from '@/core/errors';
import { i18n } from '@/core/i18n';

export interface Toast {
  message: string;
  isError?: boolean;
  /** Adds an Undo button. */
  onUndo?: () => unknown;
}

export interface Job {
  title: string;
  /** Null until the work reports progress. */
  fraction: number | null;
  cancel: () => void;
}

interface FeedbackState {
  toast: Toast | null;
  /** When the toast disappears, on the clock of `performance.now`. */
  toastDeadlineMs: number;
  job: Job | null;
}

const TOAST_DURATION_MS = 6000;

export const useFeedbackStore = create<FeedbackState>(() => ({
  toast: null,
  toastDeadlineMs: 0,
  job: null,
}));

export function showToast(toast: Toast): void {
  useFeedbackStore.setState({ toast, toastDeadlineMs: performance.now() + TOAST_DURATION_MS });
}

export function hideToast(): void {
  useFeedbackStore.setState({ toast: null });
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  return i18n.t(isStorageFullError(error) ? 'error.storageFull' : 'error.unexpected');
}

export function showError(error: unknown): void {
  if (error instanceof CancellationError) return;
  if (!(error instanceof UserFacingError) && !isStorageFullError(error)) reportError(error);
  showToast({ message: getErrorMessage(error), isError: true });
}

/** Runs a synchronous or asynchronous user action, and shows its error if it fails. */
export function runAction(action: () => unknown): void {
  try {
    Promise.resolve(action()).catch(showError);
  } catch (error) {
    showError(error);
  }
}

/**
 * Runs long work behind a progress dialog with Cancel. Resolves to undefined when the work fails
 * (its error is shown), is cancelled, or another job is running.
 */
export async function runJob<Result>(
  title: string,
  work: (options: Required<JobOptions>) => Promise<Result>,
): Promise<Result | undefined> {
  if (useFeedbackStore.getState().job) return undefined;
  const controller = new AbortController();
  function setProgress(fraction: number | null): void {
    useFeedbackStore.setState({ job: { title, fraction, cancel: () => controller.abort() } });
  }
  setProgress(null);
  try {
    const result = await work({ signal: controller.signal, onProgress: setProgress });
    return controller.signal.aborted ? undefined : result;
  } catch (error) {
    showError(error);
    return undefined;
  } finally {
    useFeedbackStore.setState({ job: null });
  }
}
