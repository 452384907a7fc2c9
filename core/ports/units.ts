export type UnitsAdapters = Record<never, never>;
