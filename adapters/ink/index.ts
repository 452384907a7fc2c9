import type { InkAdapters } from '@/core/ports/ink';

import { StylusInputView } from './StylusInputView';

export function createInkAdapters(): InkAdapters {
  return { StylusInputView };
}
