import type { ComponentType, Ref } from 'react';

export type PdfProblem = 'passwordRequired' | 'damagedPdf';

export interface PdfViewProps {
  uri: string;
  pageIndex: number;
  width: number;
  height: number;
  /**
   * Makes the view a reader with its own paging and zoom, whose scroll position is unknown.
   * Without it the view shows one page, fitted and centered, and ignores touches.
   */
  reader?: {
    onLoad(pageCount: number): void;
    onPageIndexChange(pageIndex: number): void;
  };
  onError(problem: PdfProblem): void;
}

export interface ScrollMetrics {
  contentOffset: { y: number };
  contentSize: { height: number };
  layoutMeasurement: { height: number };
}

export interface WebPageViewProps {
  url: string;
  label: string;
  /** Decides whether the page may navigate to `url`. */
  isUrlAllowed(url: string): boolean;
  /** Scrolls the page, from 0 at its top to 1 at its bottom. */
  scrollFraction?: number;
  onLoad?(url: string): void;
  onScroll?(metrics: ScrollMetrics): void;
  onError(): void;
}

export interface SlideHostHandle {
  postMessage(message: string): void;
}

/** A web view that runs the bundled slide viewer (scripts/slideViewer) and cannot navigate. */
export interface SlideHostProps {
  ref: Ref<SlideHostHandle>;
  label: string;
  onLoad(): void;
  onMessage(message: string): void;
  onError(): void;
}

export interface Playback {
  isPlaying: boolean;
  positionSec: number;
}

export interface VideoPlayerHandle {
  getPositionSec(): number;
  seek(positionSec: number): void;
  play(): void;
  pause(): void;
}

export interface VideoViewProps {
  ref?: Ref<VideoPlayerHandle>;
  uri: string;
  /** A passive view is muted and has no controls. */
  isPassive: boolean;
  /** Called on play and pause, and about once a second in between. */
  onPlaybackChange?(playback: Playback): void;
  onError(): void;
}

/** Every view except `PdfView` fills its parent. */
export interface Viewers {
  PdfView: ComponentType<PdfViewProps>;
  SlideHost: ComponentType<SlideHostProps>;
  VideoView: ComponentType<VideoViewProps>;
  WebPageView: ComponentType<WebPageViewProps>;
  /** Opens the file in the system viewer. Resolves to false when no app can show it. */
  previewFile(uri: string, title: string): Promise<boolean>;
  /** Opens the share sheet with plain text. */
  shareText(text: string): Promise<void>;
}

export interface UnitsAdapters {
  viewers: Viewers;
}
