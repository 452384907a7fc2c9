export type ToolsAdapters = Record<never, never>;
