import type { CurriculumAdapters } from '@/core/ports/curriculum';

import type { TestServices } from '../../createTestServices';

export function createFakeCurriculumAdapters(_services: TestServices): CurriculumAdapters {
  return {};
}
