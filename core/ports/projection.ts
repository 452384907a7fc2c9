export type ProjectionAdapters = Record<never, never>;
