import type { ComponentType } from 'react';

export interface DisplayStatus {
  isDisplayConnected: boolean;
  /** True while the system mirrors, casts or records the device's screen, where it reports so. */
  isScreenCaptured: boolean;
}

export interface ExternalDisplay {
  /**
   * Shows `Audience`, as a second React surface, on every display that is or becomes connected.
   * `onStatus` receives the current status and each change, until the returned function is called.
   */
  present(Audience: ComponentType, onStatus: (status: DisplayStatus) => void): () => void;
  /** Sets `FLAG_SECURE` on Android, which blanks captures. iOS has no equivalent. */
  setScreenSecure(isSecure: boolean): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  activate(tag: string): () => void;
}

export interface ProjectionAdapters {
  externalDisplay: ExternalDisplay;
  keepAwake: KeepAwake;
}
