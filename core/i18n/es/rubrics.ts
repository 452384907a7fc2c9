import type { rubrics as english } from '../en/rubrics';
import type { Translation } from '../translation';

export const rubrics: Translation<typeof english> = {};
