export type SyncAdapters = Record<never, never>;
