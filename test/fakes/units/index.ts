import type { UnitsAdapters } from '@/core/ports/units';

import type { TestServices } from '../../createTestServices';

export function createFakeUnitsAdapters(_services: TestServices): UnitsAdapters {
  return {};
}
