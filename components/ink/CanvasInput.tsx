import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  PointerType,
  usePanGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';

import { runAction } from '@/components/ui';
import type { StylusSample } from '@/core/ports/ink';
import { useServices } from '@/core/services';
import type { InkEditor } from '@/domains/ink/editor';
import { clamp, type Point } from '@/domains/ink/geometry';
import { createInputRouter, type InputOptions } from '@/domains/ink/inputRouter';
import { NEUTRAL_PRESSURE } from '@/domains/ink/model';
import type { PointerInput } from '@/domains/ink/palmRejection';

/** gesture-handler's touch-down event has no pressure, so a stroke starts with this. */
const INITIAL_PRESSURE = 0.3;

/** iOS reports ordinary writing at about a quarter of its range, and Android at about half. */
function normalizePressure(pressure: number): number {
  return clamp(Platform.OS === 'ios' ? Math.sqrt(pressure) : pressure, 0, 1);
}

/** A transparent view that feeds the stylus module and gesture-handler to one input router. */
export const CanvasInput = memo(function CanvasInput({
  editor,
  isReadOnly,
  onOverscroll,
}: InputOptions & { editor: InkEditor }): ReactElement {
  const { clock, StylusInputView } = useServices();
  const router = useMemo(
    () => createInputRouter(editor, { isReadOnly, onOverscroll }),
    [editor, isReadOnly, onOverscroll],
  );
  useEffect(() => router.reset, [router]);
  const touchesRef = useRef({
    hasTouches: false,
    penId: null as number | null,
    penPressure: INITIAL_PRESSURE,
  });

  function handleInput(input: Omit<PointerInput, 'timeMs'>): void {
    runAction(() => router.handleInput({ ...input, timeMs: clock.monotonicNow() }));
  }

  function handleSamples(samples: StylusSample[]): void {
    for (const { phase, x, y, pressure, isEraserEnd, isBarrelButtonPressed } of samples) {
      handleInput({
        phase,
        x,
        y,
        pressure: normalizePressure(pressure),
        isEraser: isEraserEnd || isBarrelButtonPressed,
        source: 'stylusModule',
        device: 'pen',
        pointerId: 0,
      });
    }
  }

  function handleTouch(phase: PointerInput['phase'], { id, x, y }: Point & { id: number }): void {
    const { penId, penPressure } = touchesRef.current;
    const isPen = id === penId;
    handleInput({
      phase,
      x,
      y,
      pressure: isPen ? penPressure : NEUTRAL_PRESSURE,
      isEraser: false,
      source: 'gestureHandler',
      device: isPen ? 'pen' : 'finger',
      pointerId: id,
    });
  }

  function handleTouches(phase: PointerInput['phase'], event: GestureTouchEvent): void {
    const touches = touchesRef.current;
    for (const touch of event.changedTouches) {
      // `pointerType` describes the gesture, so it identifies only its first touch. On Android it is
      // still that of the previous gesture, so the stylus module, when present, identifies the pen.
      if (phase === 'down' && !touches.hasTouches) {
        touches.hasTouches = true;
        const isFallbackPen = !StylusInputView && event.pointerType === PointerType.STYLUS;
        touches.penId = isFallbackPen ? touch.id : null;
        touches.penPressure = INITIAL_PRESSURE;
      }
      const isPen = touch.id === touches.penId;
      // A lone pen moves in `onUpdate`, which has its pressure.
      if (isPen && phase === 'move' && event.numberOfTouches === 1) continue;
      handleTouch(phase, touch);
      if (isPen && phase === 'up') touches.penId = null;
    }
  }

  function toggleEraser(): void {
    const { tool, previousTool } = editor.state.getState();
    editor.selectTool(tool === 'eraser' ? previousTool : 'eraser');
  }

  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    enableTrackpadTwoFingerGesture: Platform.OS === 'ios',
    // On Android an active handler intercepts the events that the stylus module needs.
    manualActivation: Platform.OS === 'android' && StylusInputView !== null,
    onTouchesDown: (event) => handleTouches('down', event),
    onTouchesMove: (event) => handleTouches('move', event),
    onTouchesUp: (event) => handleTouches('up', event),
    onTouchesCancel: (event) => handleTouches('cancel', event),
    onUpdate({ x, y, stylusData, numberOfPointers, changeX, changeY }) {
      const touches = touchesRef.current;
      if (touches.penId !== null && numberOfPointers === 1) {
        touches.penPressure = normalizePressure(stylusData?.pressure ?? NEUTRAL_PRESSURE);
        handleTouch('move', { id: touches.penId, x, y });
      }
      // On iOS a trackpad or a mouse wheel scrolls without touches.
      if (!touches.hasTouches) editor.viewport.move({ x: 0, y: 0 }, { x: changeX, y: changeY }, 1);
    },
    onFinalize() {
      if (!touchesRef.current.hasTouches) editor.viewport.release();
      touchesRef.current.hasTouches = false;
    },
  });

  const detector = (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
  if (!StylusInputView) return detector;
  return (
    <StylusInputView
      onSamples={handleSamples}
      onDoubleTap={toggleEraser}
      onWheel={router.handleWheel}
      style={StyleSheet.absoluteFill}
    >
      {detector}
    </StylusInputView>
  );
});
