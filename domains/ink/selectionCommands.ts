import { createStore } from 'zustand/vanilla';

import type { InkEditor } from './editor';
import { getCenter } from './geometry';
import { getNextStackingIndex, type InkItem, type InkPage, type Stroke } from './model';
import { constrainToPage, getItemsBounds, transformItem, type Transform } from './selection';

const DUPLICATE_OFFSET: Transform = { x: 14, y: 14, scale: 1 };

/** Shared by every canvas, so that items can be pasted into another document. */
export const inkClipboard = createStore<{ items: readonly InkItem[] }>(() => ({ items: [] }));

function getSelectedItems(editor: InkEditor): readonly InkItem[] {
  return editor.state.getState().selection?.items ?? [];
}

/** Commits `items` under new ids in place of `removed`, and selects them. */
function commitItems(
  editor: InkEditor,
  items: readonly InkItem[],
  removed: readonly InkItem[],
): void {
  const added = items.map((item) => ({ ...item, id: editor.services.random.createUuid() }));
  editor.commitChange({ removed, added });
  editor.selectItems(added);
}

/**
 * Puts transformed copies of `items` wholly on `page`, in place of `removed`. Items that replace
 * others on the same page keep their stacking order; the rest go on top.
 */
export function placeItems(
  editor: InkEditor,
  items: readonly InkItem[],
  page: InkPage,
  transform: Transform,
  removed: readonly InkItem[] = [],
): void {
  const constrained = constrainToPage(getItemsBounds(items), transform, page);
  const keepsStacking = removed[0]?.surfaceId === page.id;
  const firstIndex = getNextStackingIndex(editor.surfaces.getContent(page.id));
  const placedItems = items.map((item, index) => ({
    ...transformItem(item, constrained),
    surfaceId: page.id,
    stackingIndex: keepsStacking ? item.stackingIndex : firstIndex + index,
  }));
  commitItems(editor, placedItems, removed);
  editor.viewport.revealPage(page.id);
}

export function deleteSelection(editor: InkEditor): void {
  commitItems(editor, [], getSelectedItems(editor));
}

/** Also selects the lasso, which offers Paste: a new image is selected under any tool. */
function fillClipboard(editor: InkEditor, items: readonly InkItem[]): void {
  inkClipboard.setState({ items });
  editor.selectTool('lasso');
}

export function copySelection(editor: InkEditor): void {
  fillClipboard(editor, getSelectedItems(editor));
  editor.selectItems([]);
}

export function cutSelection(editor: InkEditor): void {
  const items = getSelectedItems(editor);
  deleteSelection(editor);
  fillClipboard(editor, items);
}

export function pasteClipboard(editor: InkEditor): void {
  const { items } = inkClipboard.getState();
  const target = editor.viewport.getInsertionTarget();
  if (!target || items.length === 0) return;
  const from = getCenter(getItemsBounds(items));
  const to = getCenter(target.region);
  placeItems(editor, items, target.page, { x: to.x - from.x, y: to.y - from.y, scale: 1 });
}

export function duplicateSelection(editor: InkEditor): void {
  const { selection } = editor.state.getState();
  const placed = selection && editor.viewport.findPageById(selection.surfaceId);
  if (placed) placeItems(editor, selection.items, placed.page, DUPLICATE_OFFSET);
}

export function recolorSelection(editor: InkEditor, kind: Stroke['kind'], color: string): void {
  const items = getSelectedItems(editor);
  commitItems(
    editor,
    items.map((item) => (item.kind === kind ? { ...item, color } : item)),
    items,
  );
}

export function setCropping(editor: InkEditor, isCropping: boolean): void {
  editor.state.setState(({ selection }) => ({
    selection: selection && { ...selection, isCropping },
  }));
}
