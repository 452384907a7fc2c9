export type InkAdapters = Record<never, never>;
