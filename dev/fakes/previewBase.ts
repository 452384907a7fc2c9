import type { Adapters } from '@/core/ports/adapters';

/** The browser fakes that the fakes of each area build on. */
export type PreviewBase = Pick<Adapters, 'clock' | 'files' | 'lifecycle'>;
