import type { ToolsAdapters } from '@/core/ports/tools';

import type { TestServices } from '../../createTestServices';

export function createFakeToolsAdapters(_services: TestServices): ToolsAdapters {
  return {};
}
