import type { CurriculumAdapters } from '@/core/ports/curriculum';

import type { TestServices } from '../../createTestServices';
import { createFakeCriteriaAssets } from './criteriaAssets';

export function createFakeCurriculumAdapters(_services: TestServices): CurriculumAdapters {
  return { criteriaAssets: createFakeCriteriaAssets() };
}
