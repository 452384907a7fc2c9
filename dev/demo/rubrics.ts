import type { Services } from '@/core/services';

export async function seedRubrics(_services: Services): Promise<void> {}
