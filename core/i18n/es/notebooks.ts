import type { notebooks as english } from '../en/notebooks';
import type { Translation } from '../translation';

export const notebooks: Translation<typeof english> = {};
