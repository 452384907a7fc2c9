export type CurriculumAdapters = Record<never, never>;
