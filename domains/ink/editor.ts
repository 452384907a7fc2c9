import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/core/services';

import { createHistory, type History } from './history';
import type { InkChange, InkItem, Stroke } from './model';
import type { Selection, Transform } from './selection';
import { getSurfaceStore, type PrepareSurface, type SurfaceStore } from './surfaceStore';
import { isWritingTool, lastWritingToolPreference, type Tool } from './tools';
import { saveOrKeepStroke } from './unsavedStroke';
import { createViewport, type Viewport } from './viewport';

export type EditorServices = Pick<
  Services,
  'clock' | 'database' | 'haptics' | 'preferences' | 'random'
>;

export interface EditorOptions {
  /** Runs inside every write, once for each surface that it changes. */
  prepareSurface?: PrepareSurface;
  requestFrame(callback: () => void): void;
  /** Receives the error of a preference that could not be stored. */
  onError(error: unknown): void;
}

/** The selected items as they follow the pointer. */
export interface SelectionDrag {
  items: readonly InkItem[];
  transform: Transform;
}

interface EditorState {
  tool: Tool;
  previousTool: Tool;
  selection: Selection | null;
  drag: SelectionDrag | null;
  /** The effect of the gesture in progress, which pages show before it is committed. */
  draft: InkChange | null;
}

/** The tools, selection, history and viewport of one canvas. */
export interface InkEditor {
  readonly services: EditorServices;
  readonly state: StoreApi<EditorState>;
  readonly surfaces: SurfaceStore;
  readonly history: History;
  readonly viewport: Viewport;
  readonly onError: EditorOptions['onError'];
  selectTool(tool: Tool): void;
  /** Selects items of one surface, or nothing. */
  selectItems(items: readonly InkItem[]): void;
  /** Commits `change` as one undo step, or throws and changes nothing. */
  commitChange(change: InkChange): void;
  /** Commits a new stroke. When that fails, the stroke is kept in `surfaces.unsaved`. */
  commitStroke(stroke: Stroke): void;
  undo(): void;
  redo(): void;
}

export function createInkEditor(services: EditorServices, options: EditorOptions): InkEditor {
  const { clock, database, preferences, random } = services;
  const surfaces = getSurfaceStore(database);
  const history = createHistory();
  const viewport = createViewport(clock, options.requestFrame);
  const state = createStore<EditorState>(() => ({
    tool: preferences.get(lastWritingToolPreference),
    previousTool: 'eraser',
    selection: null,
    drag: null,
    draft: null,
  }));

  // A tombstone is permanent, so an item that undo or redo brings back has a new id.
  const successorIds = new Map<string, string>();

  function getCurrentId(id: string): string {
    const successorId = successorIds.get(id);
    return successorId ? getCurrentId(successorId) : id;
  }

  function replaceItems(present: readonly InkItem[], absent: readonly InkItem[]): void {
    const removed = present.map((item) => ({ ...item, id: getCurrentId(item.id) }));
    const revivals = absent.map((item) => ({ item, id: random.createUuid() }));
    const added = revivals.map(({ item, id }) => ({ ...item, id }));
    surfaces.commit({ removed, added }, options.prepareSurface);
    for (const { item, id } of revivals) successorIds.set(getCurrentId(item.id), id);
    const changedItem = added[0] ?? removed[0];
    if (changedItem) viewport.revealPage(changedItem.surfaceId);
  }

  function commitChange(change: InkChange): void {
    if (change.removed.length === 0 && change.added.length === 0) return;
    surfaces.commit(change, options.prepareSurface);
    history.record({
      undo: () => replaceItems(change.added, change.removed),
      redo: () => replaceItems(change.removed, change.added),
    });
  }

  function selectItems(items: readonly InkItem[]): void {
    const surfaceId = items[0]?.surfaceId;
    state.setState({ selection: surfaceId ? { surfaceId, items, isCropping: false } : null });
  }

  return {
    services,
    state,
    surfaces,
    history,
    viewport,
    onError: options.onError,
    selectItems,
    commitChange,
    selectTool(tool) {
      const previousTool = state.getState().tool;
      if (tool === previousTool) return;
      state.setState({ tool, previousTool, selection: null });
      if (isWritingTool(tool))
        preferences.set(lastWritingToolPreference, tool).catch(options.onError);
    },
    commitStroke(stroke) {
      saveOrKeepStroke(surfaces.unsaved, stroke, () =>
        commitChange({ removed: [], added: [stroke] }),
      );
    },
    undo() {
      selectItems([]);
      if (surfaces.unsaved.getState()) surfaces.unsaved.setState(null, true);
      else history.undo();
    },
    redo() {
      selectItems([]);
      history.redo();
    },
  };
}
