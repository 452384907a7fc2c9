import type { UnitsAdapters } from '@/core/ports/units';

export function createUnitsAdapters(): UnitsAdapters {
  return {};
}
