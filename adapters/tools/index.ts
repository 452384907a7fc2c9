import type { ToolsAdapters } from '@/core/ports/tools';

export function createToolsAdapters(): ToolsAdapters {
  return {};
}
