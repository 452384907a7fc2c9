import type { InkAdapters } from '@/core/ports/ink';

import { defineCondition } from '../../previewControls';
import { PreviewStylusInputView } from './PreviewStylusInputView';

export function createPreviewInkAdapters(): InkAdapters {
  let isAbsent = false;
  defineCondition({
    name: 'stylusModule',
    label: 'Stylus module (after a reload)',
    values: ['present', 'absent'],
    apply: (value) => (isAbsent = value === 'absent'),
  });

  return { StylusInputView: isAbsent ? null : PreviewStylusInputView };
}
