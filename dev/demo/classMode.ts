import type { Services } from '@/core/services';

export async function seedClassMode(_services: Services): Promise<void> {}
