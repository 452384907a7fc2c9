import type { Services } from '@/core/services';

export async function seedCurriculum(_services: Pick<Services, 'database'>): Promise<void> {}
