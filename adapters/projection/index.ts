import type { ProjectionAdapters } from '@/core/ports/projection';

export function createProjectionAdapters(): ProjectionAdapters {
  return {};
}
