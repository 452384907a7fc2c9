import type { curriculum as english } from '../en/curriculum';
import type { Translation } from '../translation';

export const curriculum: Translation<typeof english> = {};
