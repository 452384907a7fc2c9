import type { CurriculumAdapters } from '@/core/ports/curriculum';

export function createCurriculumAdapters(): CurriculumAdapters {
  return {};
}
