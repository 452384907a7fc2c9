import type { Services } from '@/core/services';

export async function seedExams(_services: Services): Promise<void> {}
