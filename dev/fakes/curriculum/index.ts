import type { CurriculumAdapters } from '@/core/ports/curriculum';

import type { PreviewBase } from '../previewBase';

export function createPreviewCurriculumAdapters(_base: PreviewBase): CurriculumAdapters {
  return {};
}
