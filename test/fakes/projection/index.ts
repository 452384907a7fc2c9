import type { ProjectionAdapters } from '@/core/ports/projection';

import type { TestServices } from '../../createTestServices';

export function createFakeProjectionAdapters(_services: TestServices): ProjectionAdapters {
  return {};
}
