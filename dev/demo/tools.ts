import type { Services } from '@/core/services';

export async function seedTools(_services: Services): Promise<void> {}
