import { getDistance, getMidpoint, type Point } from './geometry';
import type { InkPoint } from './model';

/** A touch that starts this soon after the pen lifts is the palm between two strokes. */
export const PALM_TIMEOUT_MS = 400;

/** A finger stroke that is younger or shorter than this becomes a pinch with a second finger. */
const PINCH_TIMEOUT_MS = 200;
const PINCH_MAX_TRAVEL_DP = 24;

/** Two fingers scroll without zooming until the distance between them has changed this much. */
const PINCH_MIN_SPREAD_DP = 24;

const TAP_TIMEOUT_MS = 400;
const TAP_MAX_TRAVEL_DP = 8;

/** One sample of a pointer, in dp from the canvas's top left corner. */
export interface PointerInput extends InkPoint {
  phase: 'down' | 'move' | 'up' | 'cancel';
  source: 'stylusModule' | 'gestureHandler';
  device: 'pen' | 'finger';
  pointerId: number;
  /** The eraser end, or the tip with the barrel button held. */
  isEraser: boolean;
  timeMs: number;
}

export type InputAction =
  | { type: 'strokeStart' | 'strokeMove' | 'strokeEnd' | 'strokeCancel' }
  | { type: 'navigationStart' | 'navigationEnd' | 'navigationCancel' | 'tap' | 'twoFingerTap' }
  | { type: 'navigationMove'; from: Point; to: Point; scaleFactor: number };

interface Drawing {
  type: 'drawing';
  start: PointerInput;
  position: Point;
  travel: number;
}

interface Navigating {
  type: 'navigating';
  startMs: number;
  /** The one or two fingers that navigate. */
  fingers: readonly PointerInput[];
  maxFingerCount: number;
  travel: number;
  /** The change of the distance between two fingers. */
  spread: number;
  isPinching: boolean;
}

export interface InputState {
  mode: { type: 'idle' } | Drawing | Navigating;
  penUpMs: number;
}

export const INITIAL_INPUT_STATE: InputState = {
  mode: { type: 'idle' },
  penUpMs: -Infinity,
};

type Transition = [mode: InputState['mode'], ...actions: InputAction[]];

const IDLE = INITIAL_INPUT_STATE.mode;

function isSamePointer(first: PointerInput, second: PointerInput): boolean {
  return first.source === second.source && first.pointerId === second.pointerId;
}

function startDrawing(input: PointerInput): Drawing {
  return { type: 'drawing', start: input, position: input, travel: 0 };
}

function startNavigating(fingers: PointerInput[], startMs: number, travel = 0): Navigating {
  return {
    type: 'navigating',
    startMs,
    fingers,
    maxFingerCount: fingers.length,
    travel,
    spread: 0,
    isPinching: false,
  };
}

function startPointer(input: PointerInput, canDraw: boolean): [InputState['mode'], InputAction] {
  if (canDraw) return [startDrawing(input), { type: 'strokeStart' }];
  return [startNavigating([input], input.timeMs), { type: 'navigationStart' }];
}

/**
 * A pen takes over from whatever a finger or a palm was doing. That includes the pen itself, which
 * gesture-handler reports as a finger just before the stylus module does.
 */
function reducePenDown(
  mode: InputState['mode'],
  input: PointerInput,
  canDraw: boolean,
): Transition {
  const [nextMode, start] = startPointer(input, canDraw);
  if (mode.type === 'idle') return [nextMode, start];
  const type = mode.type === 'drawing' ? 'strokeCancel' : 'navigationCancel';
  return [nextMode, { type }, start];
}

function reduceDrawing(mode: Drawing, input: PointerInput): Transition {
  const { start, position, travel } = mode;
  if (!isSamePointer(start, input)) {
    const isRecent = input.timeMs - start.timeMs < PINCH_TIMEOUT_MS || travel < PINCH_MAX_TRAVEL_DP;
    if (input.phase !== 'down' || start.device === 'pen' || !isRecent) return [mode];
    const fingers = [{ ...start, x: position.x, y: position.y }, input];
    return [
      startNavigating(fingers, start.timeMs, travel),
      { type: 'strokeCancel' },
      { type: 'navigationStart' },
    ];
  }
  if (input.phase === 'up') return [IDLE, { type: 'strokeEnd' }];
  if (input.phase === 'cancel') return [IDLE, { type: 'strokeCancel' }];
  return [
    { ...mode, position: input, travel: travel + getDistance(position, input) },
    { type: 'strokeMove' },
  ];
}

function moveFinger(mode: Navigating, previous: PointerInput, input: PointerInput): Transition {
  const other = mode.fingers.find((finger) => finger !== previous);
  const distanceBefore = other ? Math.max(1, getDistance(previous, other)) : 1;
  const distanceAfter = other ? Math.max(1, getDistance(input, other)) : 1;
  const spread = mode.spread + distanceAfter - distanceBefore;
  const isPinching = mode.isPinching || Math.abs(spread) >= PINCH_MIN_SPREAD_DP;
  const travel = mode.travel + getDistance(previous, input);
  const fingers = other ? [other, input] : [input];
  const nextMode = { ...mode, fingers, travel, spread, isPinching };
  if (travel < TAP_MAX_TRAVEL_DP) return [nextMode];
  const from = getMidpoint(previous, other ?? previous);
  const to = getMidpoint(input, other ?? input);
  const scaleFactor = isPinching ? distanceAfter / distanceBefore : 1;
  return [nextMode, { type: 'navigationMove', from, to, scaleFactor }];
}

function reduceNavigating(mode: Navigating, input: PointerInput): Transition {
  if (input.phase === 'down') {
    if (mode.fingers.some(({ device }) => device === 'pen')) return [mode];
    const fingers = [...mode.fingers, input];
    const maxFingerCount = Math.max(mode.maxFingerCount, fingers.length);
    return [{ ...mode, fingers: fingers.slice(0, 2), maxFingerCount }];
  }
  const previous = mode.fingers.find((finger) => isSamePointer(finger, input));
  if (!previous) return [mode];
  if (input.phase === 'move') return moveFinger(mode, previous, input);
  if (input.phase === 'cancel') return [IDLE, { type: 'navigationCancel' }];

  const fingers = mode.fingers.filter((finger) => finger !== previous);
  if (fingers.length > 0) return [{ ...mode, fingers }];
  const isTap = mode.travel < TAP_MAX_TRAVEL_DP && input.timeMs - mode.startMs < TAP_TIMEOUT_MS;
  if (!isTap || mode.maxFingerCount > 2) return [IDLE, { type: 'navigationEnd' }];
  return [
    IDLE,
    { type: 'navigationEnd' },
    { type: mode.maxFingerCount === 2 ? 'twoFingerTap' : 'tap' },
  ];
}

function isTracked(mode: InputState['mode'], input: PointerInput): boolean {
  if (mode.type === 'drawing') return isSamePointer(mode.start, input);
  return mode.type === 'navigating' && mode.fingers.some((finger) => isSamePointer(finger, input));
}

function reduceMode(state: InputState, input: PointerInput, canDraw: boolean): Transition {
  const { mode } = state;
  // A pointer that goes down twice has lost its up event.
  if (input.phase === 'down' && isTracked(mode, input)) {
    const [, ...cancellations] = reduceMode(state, { ...input, phase: 'cancel' }, canDraw);
    const [nextMode, ...actions] = reduceMode({ ...state, mode: IDLE }, input, canDraw);
    return [nextMode, ...cancellations, ...actions];
  }

  if (input.phase === 'down' && input.device === 'pen') return reducePenDown(mode, input, canDraw);
  if (mode.type === 'drawing') return reduceDrawing(mode, input);
  if (mode.type === 'navigating') return reduceNavigating(mode, input);
  if (input.phase !== 'down' || input.timeMs - state.penUpMs < PALM_TIMEOUT_MS) return [mode];
  return startPointer(input, canDraw);
}

/**
 * Decides what one pointer sample does. `canDraw` tells whether a pointer that goes down with this
 * sample may draw; otherwise it navigates. A pointer that is rejected at `down` stays rejected.
 */
export function reduceInput(
  state: InputState,
  input: PointerInput,
  canDraw: boolean,
): { state: InputState; actions: InputAction[] } {
  const [mode, ...actions] = reduceMode(state, input, canDraw);
  const hasPenLifted =
    state.mode.type === 'drawing' && mode.type === 'idle' && input.device === 'pen';
  return { state: { mode, penUpMs: hasPenLifted ? input.timeMs : state.penUpMs }, actions };
}
