import type { SystemAdapters } from '@/core/ports/system';

import type { TestServices } from '../../createTestServices';

export function createFakeSystemAdapters(_services: TestServices): SystemAdapters {
  return {};
}
