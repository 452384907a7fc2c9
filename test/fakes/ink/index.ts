import type { InkAdapters } from '@/core/ports/ink';

import type { TestServices } from '../../createTestServices';

export function createFakeInkAdapters(_services: TestServices): InkAdapters {
  return {};
}
