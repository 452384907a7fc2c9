import type { gradebook as english } from '../en/gradebook';
import type { Translation } from '../translation';

export const gradebook: Translation<typeof english> = {};
