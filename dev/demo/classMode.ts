import type { Services } from '@/core/services';

export async function seedClassMode(_services: Pick<Services, 'database'>): Promise<void> {}
