import type { WheelInput } from '@/core/ports/ink';

import type { PlacedPage } from './camera';
import type { InkEditor } from './editor';
import { containsPoint, toRect, type Point } from './geometry';
import { startErasing } from './gestures/eraserGesture';
import { toPagePoint, type ToolGesture } from './gestures/gesture';
import { startLaser } from './gestures/laserGesture';
import { startLasso } from './gestures/lassoGesture';
import { findGrip, startDeselection, startSelectionDrag } from './gestures/selectionGesture';
import { startWriting } from './gestures/writingGesture';
import {
  INITIAL_INPUT_STATE,
  reduceInput,
  type InputAction,
  type PointerInput,
} from './palmRejection';
import { fingerDrawingPreference } from './tools';
import { retryUnsavedStroke } from './unsavedStroke';
import type { Overscroll } from './viewport';

/** A wheel has no end event, so the canvas settles this long after its last turn. */
export const WHEEL_TIMEOUT_MS = 150;

/** The wheel distance that halves or doubles the zoom. */
const WHEEL_ZOOM_DISTANCE_DP = 240;

export interface InputOptions {
  isReadOnly: boolean;
  onOverscroll(overscroll: Overscroll): void;
}

export interface InputRouter {
  /** Throws when the edit that the sample completes cannot be stored. */
  handleInput(input: PointerInput): void;
  handleWheel(input: WheelInput): void;
  /** Abandons the gesture in progress. */
  reset(): void;
}

/** Passes pointer samples through palm rejection to the current tool or to the viewport. */
export function createInputRouter(editor: InkEditor, options: InputOptions): InputRouter {
  const { viewport } = editor;
  const { haptics, preferences } = editor.services;
  let inputState = INITIAL_INPUT_STATE;
  let gesture: ToolGesture | null = null;
  let wheelTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function findPageUnder(position: Point): PlacedPage | undefined {
    const placed = viewport.findPageAt(position);
    const isOnPage = placed && containsPoint(toRect(placed), toPagePoint(editor, placed, position));
    return isOnPage ? placed : undefined;
  }

  function canDraw(input: PointerInput): boolean {
    if (options.isReadOnly) return false;
    if (input.device === 'pen' || findGrip(editor, input)) return true;
    return preferences.get(fingerDrawingPreference) !== false && findPageUnder(input) !== undefined;
  }

  function startGesture(input: PointerInput): ToolGesture | null {
    const grip = input.isEraser ? null : findGrip(editor, input);
    if (grip) return startSelectionDrag(editor, grip, input);
    const { selection, tool: selectedTool } = editor.state.getState();
    const tool = input.isEraser ? 'eraser' : selectedTool;
    if (selection && tool !== 'lasso' && viewport.findPageById(selection.surfaceId)) {
      return startDeselection(editor);
    }
    if (selection) editor.selectItems([]);
    if (tool === 'eraser') return startErasing(editor);
    const placed = findPageUnder(input);
    if (!placed) return null;
    viewport.revealPage(placed.page.id);
    if (tool === 'lasso') return startLasso(editor, placed);
    if (tool === 'laser') return startLaser(editor, placed);
    // Ink that cannot be stored must not appear to be.
    if (retryUnsavedStroke(editor.surfaces.unsaved)) return startWriting(editor, placed, tool);
    haptics.play('warning');
    return null;
  }

  function disposeGesture(): void {
    gesture?.dispose();
    gesture = null;
  }

  function runInputAction(action: InputAction, input: PointerInput): void {
    switch (action.type) {
      case 'strokeStart':
        gesture = startGesture(input);
        return gesture?.move(input);
      case 'strokeMove':
        return gesture?.move(input);
      case 'strokeEnd':
        try {
          return gesture?.commit();
        } finally {
          disposeGesture();
        }
      case 'strokeCancel':
        return disposeGesture();
      case 'navigationMove':
        return viewport.move(action.from, action.to, action.scaleFactor);
      case 'navigationEnd': {
        const overscroll = viewport.release();
        if (overscroll) options.onOverscroll(overscroll);
        return;
      }
      case 'navigationCancel':
        return viewport.stop();
      case 'tap':
        return editor.selectItems([]);
      case 'twoFingerTap':
        if (!options.isReadOnly) editor.undo();
    }
  }

  return {
    handleInput(input) {
      const isDown = input.phase === 'down';
      if (isDown) clearTimeout(wheelTimeoutId);
      if (isDown && (input.device === 'pen' || inputState.mode.type === 'idle')) viewport.stop();
      if (isDown && input.device === 'pen' && preferences.get(fingerDrawingPreference) === null) {
        preferences.set(fingerDrawingPreference, false).catch(editor.onError);
      }
      const { state, actions } = reduceInput(inputState, input, isDown && canDraw(input));
      inputState = state;
      for (const action of actions) runInputAction(action, input);
    },
    handleWheel({ x, y, deltaX, deltaY, isZoom }) {
      if (inputState.mode.type !== 'idle') return;
      if (isZoom) viewport.scroll({ x, y }, { x, y }, 2 ** (-deltaY / WHEEL_ZOOM_DISTANCE_DP));
      else viewport.scroll({ x, y }, { x: x - deltaX, y: y - deltaY }, 1);
      clearTimeout(wheelTimeoutId);
      wheelTimeoutId = setTimeout(viewport.stop, WHEEL_TIMEOUT_MS);
    },
    reset() {
      clearTimeout(wheelTimeoutId);
      inputState = INITIAL_INPUT_STATE;
      disposeGesture();
      viewport.stop();
    },
  };
}
