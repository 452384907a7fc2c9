import type { Services } from '@/core/services';

export async function seedCurriculum(_services: Services): Promise<void> {}
