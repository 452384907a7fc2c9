import type { InkAdapters } from '@/core/ports/ink';

export function createInkAdapters(): InkAdapters {
  return {};
}
