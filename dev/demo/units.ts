import type { Services } from '@/core/services';

export async function seedUnits(_services: Services): Promise<void> {}
