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

export interface StylusInputViewProps {
  /** Receives every sample since the previous call, oldest first. */
  onSamples(samples: StylusSample[]): void;
  /** The Apple Pencil's double tap. */
  onDoubleTap(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface InkAdapters {
  /** Reports the stylus over its children. Without it, gesture-handler's samples are used. */
  StylusInputView: ComponentType<StylusInputViewProps> | null;
}
