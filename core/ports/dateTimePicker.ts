import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  language: string;
  colorScheme: 'light' | 'dark';
  onChange(value: Date): void;
  /** Called only by a dialog, when it closes without a value. */
  onDismiss(): void;
}

export interface DateTimePicker {
  /** True when mounting `View` opens a system dialog (Android) instead of drawing inline (iOS). */
  isDialog: boolean;
  View: ComponentType<DateTimePickerProps>;
}
