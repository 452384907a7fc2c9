import type { InkAdapters } from '@/core/ports/ink';

import { defineCondition, getStoredCondition } from '../../previewControls';
import type { PreviewBase } from '../previewBase';
import { PreviewStylusInputView } from './PreviewStylusInputView';

export function createPreviewInkAdapters(_base: PreviewBase): InkAdapters {
  defineCondition({
    name: 'stylusModule',
    label: 'Stylus module (after a reload)',
    values: ['present', 'absent'],
    apply: () => undefined,
  });
  const isAbsent = getStoredCondition('stylusModule') === 'absent';
  return { StylusInputView: isAbsent ? null : PreviewStylusInputView };
}
