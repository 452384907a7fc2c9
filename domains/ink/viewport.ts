import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Clock } from '@/core/ports/clock';

import {
  clampCamera,
  createLayout,
  findCurrentPage,
  findNearestPage,
  getMovedCamera,
  getView,
  getViewCamera,
  toDocumentPoint,
  type Camera,
  type CanvasOptions,
  type InkView,
  type PlacedPage,
} from './camera';
import { clamp, getCenter, toRect, type Point, type Rect } from './geometry';
import type { InkPage } from './model';
import {
  applyResistance,
  decayOverscroll,
  decayVelocity,
  getReleaseVelocity,
  keepRecentMovements,
  ZERO,
  type Movement,
} from './momentum';
import {
  coversCanvas,
  getMountedPages,
  getOverscanRect,
  getUncoveredRegion,
  type MountedPage,
} from './pageFrames';

/** How far a finger drags past the edge to add or to turn a page. */
const PULL_DISTANCE_DP = 150;
const PAGE_TURN_DISTANCE_DP = 70;

const ZOOM_TOLERANCE = 0.01;

/** A drag past an edge of the document: up past its end, or sideways past a single page. */
export type Overscroll = 'pullPastEnd' | 'swipePastFirstPage' | 'swipePastLastPage';

interface MotionState {
  camera: Camera;
  /** From 0 to 1, at which releasing adds a page. */
  pullProgress: number;
}

interface FrameState {
  mountedPages: readonly MountedPage[];
  pageIndex: number;
  zoom: number;
  /** Where the canvas last came to rest. */
  view: InkView | null;
}

/** Scrolling and zoom of a canvas. Positions are in dp from its top left corner. */
export interface Viewport {
  /** Changes on every frame of a movement, so no page may render from it. */
  readonly motion: StoreApi<MotionState>;
  /** Changes when the canvas settles or nears the edge of what is drawn. */
  readonly frames: StoreApi<FrameState>;
  /** Keeps the position when `pageIndex` names the page in view, and otherwise jumps to it. */
  configure(options: CanvasOptions, initialView?: InkView | null): void;
  findPageAt(position: Point): PlacedPage | undefined;
  findPageById(pageId: string): PlacedPage | undefined;
  /** Returns the current page and the part of it that is on screen, below the toolbar. */
  getInsertionTarget(): { page: InkPage; region: Rect } | null;
  /** Makes the page current, scrolling only when it is off screen. */
  revealPage(pageId: string): void;
  move(from: Point, to: Point, scaleFactor: number): void;
  /** Like `move`, without overscroll or momentum. */
  scroll(from: Point, to: Point, scaleFactor: number): void;
  /** Starts the momentum, or turns the page. Returns the overscroll that the drag completed. */
  release(): Overscroll | null;
  stop(): void;
  resetZoom(): void;
}

const EMPTY_OPTIONS: CanvasOptions = {
  pages: [],
  layout: 'continuous',
  pageIndex: 0,
  size: { width: 0, height: 0 },
  toolbarInset: 0,
};

export function createViewport(
  clock: Clock,
  requestFrame: (callback: () => void) => void,
): Viewport {
  let options = EMPTY_OPTIONS;
  let layout = createLayout(options);
  let camera: Camera = { x: 0, y: 0, scale: 1 };
  let overscroll = ZERO;
  let overscanRect = toRect(options.size);
  let movements: Movement[] = [];
  let animation: { velocity: Point; timeMs: number } | null = null;
  let isSettled = true;

  const motion = createStore<MotionState>(() => ({ camera, pullProgress: 0 }));
  const frames = createStore<FrameState>(() => ({
    mountedPages: [],
    pageIndex: 0,
    zoom: 1,
    view: null,
  }));

  function findPageById(pageId: string | undefined): PlacedPage | undefined {
    return layout.placedPages.find(({ page }) => page.id === pageId);
  }

  function findCurrentPlacedPage(): PlacedPage | undefined {
    return findPageById(options.pages[options.pageIndex]?.id);
  }

  function getCurrentView(): InkView | null {
    const placed = findCurrentPlacedPage();
    return placed ? getView(layout, camera, placed) : null;
  }

  function publishMotion(): void {
    const x = camera.x + applyResistance(overscroll.x);
    const y = camera.y + applyResistance(overscroll.y);
    const pullProgress = clamp(-overscroll.y / PULL_DISTANCE_DP, 0, 1);
    motion.setState({ camera: { x, y, scale: camera.scale }, pullProgress });
  }

  function publishFrames(view = frames.getState().view): void {
    overscanRect = getOverscanRect(layout, camera);
    const mountedPages = getMountedPages(layout, camera, frames.getState().mountedPages);
    const zoom = camera.scale / layout.fitScale;
    frames.setState({ mountedPages, pageIndex: options.pageIndex, zoom, view });
  }

  function settle(): void {
    animation = null;
    overscroll = ZERO;
    movements = [];
    isSettled = true;
    publishMotion();
    publishFrames(getCurrentView());
  }

  function setPageIndex(pageIndex: number): void {
    if (pageIndex === options.pageIndex) return;
    options = { ...options, pageIndex };
    frames.setState({ pageIndex });
  }

  function moveCamera(target: Camera): void {
    const previousY = camera.y;
    camera = clampCamera(layout, target);
    isSettled = false;
    if (camera.y !== previousY) setPageIndex(findCurrentPage(layout, camera)?.index ?? 0);
    publishMotion();
    if (!coversCanvas(overscanRect, layout, camera)) publishFrames();
  }

  function advanceAnimation(current: NonNullable<typeof animation>): void {
    if (current !== animation) return;
    const timeMs = clock.monotonicNow();
    const elapsedMs = timeMs - current.timeMs;
    const x = camera.x + current.velocity.x * elapsedMs;
    const y = camera.y + current.velocity.y * elapsedMs;
    overscroll = decayOverscroll(overscroll, elapsedMs);
    moveCamera({ x, y, scale: camera.scale });
    const freeVelocity = {
      x: camera.x === x ? current.velocity.x : 0,
      y: camera.y === y ? current.velocity.y : 0,
    };
    const velocity = decayVelocity(freeVelocity, elapsedMs);
    if (velocity === ZERO && overscroll === ZERO) settle();
    else startAnimation(velocity, timeMs);
  }

  function startAnimation(velocity: Point, timeMs: number): void {
    const next = { velocity, timeMs };
    animation = next;
    requestFrame(() => advanceAnimation(next));
  }

  function configure(requested: CanvasOptions, initialView?: InkView | null): void {
    const pageIndex = clamp(requested.pageIndex, 0, requested.pages.length - 1);
    if (shallow(options, { ...requested, pageIndex })) return;
    const view = getCurrentView() ?? initialView;
    options = { ...requested, pageIndex };
    layout = createLayout(options);
    const placed = findCurrentPlacedPage();
    if (!placed) return settle();
    const pageId = placed.page.id;
    if (view?.pageId === pageId) {
      camera = getViewCamera(layout, view, placed);
    } else {
      const zoom = layout.isContinuous && view ? view.zoom : 1;
      camera = getViewCamera(layout, { pageId, x: 0, y: 0, zoom }, placed);
    }
    // A new `pages` array in the middle of a scroll must not interrupt it.
    if (isSettled || view?.pageId !== pageId) return settle();
    publishMotion();
    publishFrames();
  }

  /** A gesture that starts zoomed in stops at fit; the next one goes on to the whole page. */
  function getGestureCamera(from: Point, to: Point, scaleFactor: number): Camera {
    const isZoomedIn = (frames.getState().view?.zoom ?? 1) > 1 + ZOOM_TOLERANCE;
    const limits = isZoomedIn ? { ...layout, minScale: layout.fitScale } : layout;
    return getMovedCamera(limits, camera, { from, to, scaleFactor });
  }

  function move(from: Point, to: Point, scaleFactor: number): void {
    animation = null;
    const timeMs = clock.monotonicNow();
    const moved = getGestureCamera(from, to, scaleFactor);
    const x = moved.x + overscroll.x;
    const y = moved.y + overscroll.y;
    const clamped = clampCamera(layout, { ...moved, x, y });
    const isPinch = scaleFactor !== 1;
    if (isPinch) overscroll = ZERO;
    else if (layout.isContinuous) overscroll = { x: 0, y: y - clamped.y };
    else overscroll = { x: x - clamped.x, y: 0 };
    const movement = { x: to.x - from.x, y: to.y - from.y, timeMs };
    movements = isPinch ? [] : [...keepRecentMovements(movements, timeMs), movement];
    moveCamera(clamped);
  }

  function scroll(from: Point, to: Point, scaleFactor: number): void {
    animation = null;
    overscroll = ZERO;
    moveCamera(getGestureCamera(from, to, scaleFactor));
  }

  function release(): Overscroll | null {
    if (isSettled) return null;
    const timeMs = clock.monotonicNow();
    startAnimation(getReleaseVelocity(movements, timeMs), timeMs);
    movements = [];
    if (motion.getState().pullProgress === 1) return 'pullPastEnd';
    if (Math.abs(overscroll.x) < PAGE_TURN_DISTANCE_DP) return null;
    const pageIndex = options.pageIndex - Math.sign(overscroll.x);
    if (pageIndex < 0) return 'swipePastFirstPage';
    if (pageIndex >= options.pages.length) return 'swipePastLastPage';
    configure({ ...options, pageIndex });
    return null;
  }

  return {
    motion,
    frames,
    configure,
    move,
    scroll,
    release,
    findPageById,
    findPageAt: (position) => findNearestPage(layout, toDocumentPoint(camera, position).y),
    getInsertionTarget() {
      const placed = findCurrentPlacedPage();
      return placed
        ? { page: placed.page, region: getUncoveredRegion(layout, camera, placed) }
        : null;
    },
    revealPage(pageId) {
      const { mountedPages } = frames.getState();
      const mounted = mountedPages.find(({ placed }) => placed.page.id === pageId);
      if (mounted?.visibleFrame) return setPageIndex(mounted.placed.index);
      const pageIndex = options.pages.findIndex(({ id }) => id === pageId);
      if (pageIndex >= 0) configure({ ...options, pageIndex });
    },
    stop() {
      if (!isSettled) settle();
    },
    resetZoom() {
      const center = getCenter(toRect(options.size));
      scroll(center, center, layout.fitScale / camera.scale);
      settle();
    },
  };
}
