import type { CurriculumAdapters } from '@/core/ports/curriculum';

import { createFakeCriteriaAssets } from './criteriaAssets';

export function createFakeCurriculumAdapters(): CurriculumAdapters {
  return { criteriaAssets: createFakeCriteriaAssets() };
}
