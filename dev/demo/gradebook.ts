import type { Services } from '@/core/services';

export async function seedGradebook(_services: Services): Promise<void> {}
