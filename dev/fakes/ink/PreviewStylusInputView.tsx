import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewInstance } from 'react-native';

import type { StylusInputViewProps, StylusSample } from '@/core/ports/ink';

import { defineCommand } from '../../previewControls';

const PHASES = {
  pointerdown: 'down',
  pointermove: 'move',
  pointerup: 'up',
  pointercancel: 'cancel',
} as const;

const BARREL_BUTTON = 2;
const ERASER_BUTTON = 32;

function readSamples(
  event: PointerEvent,
  origin: DOMRect,
  phase: StylusSample['phase'],
): StylusSample[] {
  const coalescedEvents = phase === 'move' ? event.getCoalescedEvents() : [];
  return (coalescedEvents.length > 0 ? coalescedEvents : [event]).map((sample) => ({
    phase,
    x: sample.clientX - origin.left,
    y: sample.clientY - origin.top,
    pressure: sample.pressure,
    isEraserEnd: (sample.buttons & ERASER_BUTTON) !== 0,
    isBarrelButtonPressed: (sample.buttons & BARREL_BUTTON) !== 0,
  }));
}

/** Reports the browser's pen events, which gesture-handler also receives, as on a device. */
export function PreviewStylusInputView({
  onSamples,
  onDoubleTap,
  onWheel,
  ...props
}: StylusInputViewProps): ReactElement {
  const viewRef = useRef<ViewInstance>(null);

  useEffect(() => defineCommand('doubleTapPencil', onDoubleTap), [onDoubleTap]);

  useEffect(() => {
    const element = viewRef.current as unknown as HTMLElement;
    const controller = new AbortController();
    for (const type of Object.keys(PHASES) as (keyof typeof PHASES)[]) {
      const reportEvent = (event: PointerEvent): void => {
        if (event.pointerType !== 'pen') return;
        onSamples(readSamples(event, element.getBoundingClientRect(), PHASES[type]));
      };
      element.addEventListener(type, reportEvent, { capture: true, signal: controller.signal });
    }
    const reportWheel = (event: WheelEvent): void => {
      // Otherwise the browser zooms the whole preview.
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const { clientX, clientY, deltaX, deltaY, ctrlKey } = event;
      onWheel({ x: clientX - left, y: clientY - top, deltaX, deltaY, isZoom: ctrlKey });
    };
    element.addEventListener('wheel', reportWheel, { signal: controller.signal });
    return () => controller.abort();
  }, [onSamples, onWheel]);

  return <View ref={viewRef} {...props} />;
}
