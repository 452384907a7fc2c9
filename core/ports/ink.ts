import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A sample of the stylus, in dp from the view's top left corner. */
export interface StylusSample {
  phase: 'down' | 'move' | 'up' | 'cancel';
  x: number;
  y: number;
  /** A fraction of the highest pressure that the device reports. */
  pressure: number;
  isEraserEnd: boolean;
  isBarrelButtonPressed: boolean;
}

/** A turn of a mouse wheel or a trackpad scroll, in dp. Positive deltas reveal what follows. */
export interface WheelInput {
  x: number;
  y: number;
  deltaX: number;
  deltaY: number;
  /** The Control key is held. */
  isZoom: boolean;
}

export interface StylusInputViewProps {
  /** Receives every sample since the previous call, oldest first. */
  onSamples(samples: StylusSample[]): void;
  /** The Apple Pencil's double tap. */
  onDoubleTap(): void;
  /** Not called on iOS, where gesture-handler reports scrolling as a pan without touches. */
  onWheel(input: WheelInput): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface InkAdapters {
  /** Reports the stylus over its children. Without it, gesture-handler's samples are used. */
  StylusInputView: ComponentType<StylusInputViewProps> | null;
}
