import type { Services } from '@/core/services';

export async function seedNotebooks(_services: Services): Promise<void> {}
