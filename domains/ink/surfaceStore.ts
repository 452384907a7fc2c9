import { getTableName } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import type { Transaction } from '@/core/db/transaction';

import { memoizeByIdentity } from './memoize';
import { applyChange, type InkChange, type InkItem, type SurfaceContent } from './model';
import { loadSurface, writeChange } from './repository';
import { strokes, surfaceImages } from './schema';
import { createUnsavedStrokeStore, type UnsavedStrokeStore } from './unsavedStroke';

/** How many surfaces stay in memory after their last view unmounts. */
const MAX_IDLE_SURFACE_COUNT = 24;

export type PrepareSurface = (transaction: Transaction, surfaceId: string) => void;

/** The cached content of the surfaces that are on screen. */
export interface SurfaceStore {
  readonly unsaved: UnsavedStrokeStore;
  /** The result keeps its identity until the surface changes. */
  getContent(surfaceId: string): SurfaceContent;
  subscribe(surfaceId: string, listener: () => void): () => void;
  /** Writes `change` in its own transaction and updates the cache without reading it back. */
  commit(change: InkChange, prepareSurface?: PrepareSurface): void;
}

/** Rows are immutable, so an item with a known id keeps its object and its cached geometry. */
function reuseItems<Item extends InkItem>(
  cached: readonly Item[],
  loaded: readonly Item[],
): readonly Item[] {
  const cachedById = new Map(cached.map((item) => [item.id, item]));
  const items = loaded.map((item) => cachedById.get(item.id) ?? item);
  const isUnchanged =
    items.length === cached.length && items.every((item, index) => item === cached[index]);
  return isUnchanged ? cached : items;
}

function reuseContent(cached: SurfaceContent, loaded: SurfaceContent): SurfaceContent {
  const content = {
    strokes: reuseItems(cached.strokes, loaded.strokes),
    images: reuseItems(cached.images, loaded.images),
  };
  return content.strokes === cached.strokes && content.images === cached.images ? cached : content;
}

function createSurfaceStore(database: Database): SurfaceStore {
  const contents = new Map<string, SurfaceContent>();
  const staleIds = new Set<string>();
  const idleIds = new Set<string>();
  const listeners = new Map<string, Set<() => void>>();
  let isCommitting = false;

  function notifyListeners(surfaceIds: Iterable<string>): void {
    for (const surfaceId of [...surfaceIds]) {
      for (const listener of [...(listeners.get(surfaceId) ?? [])]) listener();
    }
  }

  function markIdle(surfaceId: string): void {
    listeners.delete(surfaceId);
    idleIds.add(surfaceId);
    for (const oldestId of [...idleIds].slice(0, -MAX_IDLE_SURFACE_COUNT)) {
      idleIds.delete(oldestId);
      staleIds.delete(oldestId);
      contents.delete(oldestId);
    }
  }

  // Any other writer, such as sync, may have changed any surface.
  database.subscribe((tableNames) => {
    const hasInkChange = [strokes, surfaceImages].some((table) =>
      tableNames.has(getTableName(table)),
    );
    if (isCommitting || !hasInkChange) return;
    for (const surfaceId of contents.keys()) staleIds.add(surfaceId);
    notifyListeners(staleIds);
  });

  return {
    unsaved: createUnsavedStrokeStore(),
    getContent(surfaceId) {
      const cached = contents.get(surfaceId);
      if (cached && !staleIds.has(surfaceId)) return cached;
      const loaded = loadSurface(database, surfaceId);
      const content = cached ? reuseContent(cached, loaded) : loaded;
      contents.set(surfaceId, content);
      staleIds.delete(surfaceId);
      return content;
    },
    subscribe(surfaceId, listener) {
      const surfaceListeners = listeners.get(surfaceId) ?? new Set();
      listeners.set(surfaceId, surfaceListeners.add(listener));
      idleIds.delete(surfaceId);
      return () => {
        surfaceListeners.delete(listener);
        if (surfaceListeners.size === 0) markIdle(surfaceId);
      };
    },
    commit(change, prepareSurface) {
      const surfaceIds = new Set(
        [...change.removed, ...change.added].map((item) => item.surfaceId),
      );
      isCommitting = true;
      try {
        database.runTransaction((transaction) => {
          for (const surfaceId of surfaceIds) prepareSurface?.(transaction, surfaceId);
          writeChange(transaction, change);
        });
      } finally {
        isCommitting = false;
      }
      for (const surfaceId of surfaceIds) {
        const cached = contents.get(surfaceId);
        if (cached) contents.set(surfaceId, applyChange(cached, surfaceId, change));
      }
      notifyListeners(surfaceIds);
    },
  };
}

export const getSurfaceStore = memoizeByIdentity(createSurfaceStore);
