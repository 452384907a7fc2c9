import { createStore, type StoreApi } from 'zustand/vanilla';

import { reportError } from '@/core/errorReporting';
import { isStorageFullError } from '@/core/errors';
import type { Services } from '@/core/services';

import type { Stroke } from './model';
import { isStorageLow, releaseStorageReserve } from './storageReserve';

export const RETRY_INTERVAL_MS = 2000;

/** A stroke whose commit failed. It stays on screen, and no other starts, until it is saved. */
interface UnsavedStroke {
  stroke: Stroke;
  error: unknown;
  save(): void;
}

export type UnsavedStrokeStore = StoreApi<UnsavedStroke | null>;

export function createUnsavedStrokeStore(): UnsavedStrokeStore {
  return createStore<UnsavedStroke | null>(() => null);
}

/** Runs `save`, and keeps the stroke in `store` when it throws. */
export function saveOrKeepStroke(
  store: UnsavedStrokeStore,
  stroke: Stroke,
  save: () => void,
): void {
  try {
    save();
  } catch (error) {
    if (!isStorageFullError(error)) reportError(error);
    store.setState({ stroke, error, save }, true);
  }
}

/** Throws when the stroke still cannot be saved. */
export function saveUnsavedStroke(store: UnsavedStrokeStore): void {
  store.getState()?.save();
  store.setState(null, true);
}

/** Returns whether all ink is saved afterwards. */
export function retryUnsavedStroke(store: UnsavedStrokeStore): boolean {
  try {
    saveUnsavedStroke(store);
    return true;
  } catch {
    return false;
  }
}

/**
 * Retries an unsaved stroke on any screen: with the space of the storage reserve, at an interval,
 * and when the app enters or leaves the foreground. Returns a function that stops the retries.
 */
export function startStrokeRetries(
  { files, lifecycle }: Pick<Services, 'files' | 'lifecycle'>,
  store: UnsavedStrokeStore,
): () => void {
  let intervalId: ReturnType<typeof setInterval> | undefined;
  const retryStroke = (): boolean => retryUnsavedStroke(store);

  const unsubscribeFromLifecycle = lifecycle.subscribe(retryStroke);
  const unsubscribeFromStore = store.subscribe((unsaved) => {
    clearInterval(intervalId);
    if (!unsaved) return;
    intervalId = setInterval(retryStroke, RETRY_INTERVAL_MS);
    // SQLite can also report a full disk as an I/O error.
    if (isStorageFullError(unsaved.error) || isStorageLow(files))
      releaseStorageReserve(files).then(retryStroke, reportError);
  });
  return () => {
    clearInterval(intervalId);
    unsubscribeFromLifecycle();
    unsubscribeFromStore();
  };
}
