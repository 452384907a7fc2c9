import type { InkAdapters } from '@/core/ports/ink';

import { defineCondition } from '../../previewControls';
import type { PreviewBase } from '../previewBase';
import { PreviewStylusInputView } from './PreviewStylusInputView';

export function createPreviewInkAdapters(_base: PreviewBase): InkAdapters {
  let isAbsent = false;
  defineCondition({
    name: 'stylusModule',
    label: 'Stylus module (after a reload)',
    values: ['present', 'absent'],
    apply: (value) => (isAbsent = value === 'absent'),
  });

  return { StylusInputView: isAbsent ? null : PreviewStylusInputView };
}
