import type { SystemAdapters } from '@/core/ports/system';

export function createSystemAdapters(): SystemAdapters {
  return {};
}
