import type { Services } from '@/core/services';

export async function seedPlanner(_services: Services): Promise<void> {}
