import { createElement } from 'react';
import { View } from 'react-native';

import type { InkAdapters } from '@/core/ports/ink';

/** Tests send samples with `fireEvent(screen.getByTestId('stylus-input'), 'samples', samples)`. */
export function createFakeInkAdapters(): InkAdapters {
  return { StylusInputView: (props) => createElement(View, { testID: 'stylus-input', ...props }) };
}
